import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * Holds the user on a screen with unsaved work, whether they tap, swipe or press back.
 * @param {boolean} hasUnsaved
 * @param {() => void} onAttempt Called instead of leaving.
 * @returns {() => void} Goes back regardless, and only once.
 */
export function useLeaveGuard(hasUnsaved, onAttempt) {
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsaved, ({ data }) => {
    if (isReleased.current) navigation.dispatch(data.action);
    else onAttempt();
  });

  return function leave() {
    if (isReleased.current) return;
    isReleased.current = true;
    navigation.goBack();
  };
}
