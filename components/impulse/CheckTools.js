import Shuffle from 'lucide-react-native/icons/shuffle';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import Button from '../Button';
import ButtonPair from './ButtonPair';

/** The two free things to do before deciding. */
export default function CheckTools({ onAnother, onRide }) {
  const { t } = useTranslation();
  const look = { kind: 'secondary', variant: 'label', style: styles.tool };
  return (
    <ButtonPair>
      <Button title={t('impulse.check.another')} icon={Shuffle} onPress={onAnother} {...look} />
      <Button title={t('impulse.ride.title')} icon={Wind} onPress={onRide} {...look} />
    </ButtonPair>
  );
}

const styles = StyleSheet.create({
  tool: { paddingHorizontal: space.sm },
});
