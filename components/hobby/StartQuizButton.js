import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAllowance } from '../../hooks/useAllowance';
import Button from '../Button';
import LimitSheet from '../LimitSheet';

/**
 * The only way into the quiz, so that a user at the limit learns so before question 1.
 * It also takes the props of `Button`.
 */
export default function StartQuizButton({ onStart, ...button }) {
  const navigation = useNavigation();
  const { left } = useAllowance('hobby');
  const [isAtLimit, setIsAtLimit] = useState(false);

  function start() {
    if (!navigation.isFocused()) return;
    if (left > 0) onStart();
    else setIsAtLimit(true);
  }

  return (
    <>
      <Button onPress={start} {...button} />
      {isAtLimit && <LimitSheet feature="hobby" onClose={() => setIsAtLimit(false)} />}
    </>
  );
}
