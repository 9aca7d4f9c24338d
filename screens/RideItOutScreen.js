import { useKeepAwake } from 'expo-keep-awake';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import BreathingRing from '../components/impulse/BreathingRing';
import SafetyLine from '../components/impulse/SafetyLine';
import VerdictPage from '../components/impulse/VerdictPage';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useRide } from '../hooks/useRide';
import { colors, space } from '../styles/theme';

/** Opened with the `urge`, from a check or from the Limit sheet. It costs no use. */
export default function RideItOutScreen({ route }) {
  const { t } = useTranslation();
  const { urge } = route.params;
  const { phase, secondsLeft, elapsedMs, restart } = useRide();
  const isDone = phase === 'done';
  const cue = t(`impulse.ride.${phase}`);
  useAnnouncement(cue);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <VerdictPage title={t('impulse.ride.title')} urge={urge} subject={isDone}>
      <View style={styles.stage}>
        <BreathingRing elapsedMs={elapsedMs} secondsLeft={secondsLeft} />
        <View style={styles.words}>
          <AppText aria-live="polite" variant="title" maxScale={1.5} centered>
            {cue}
          </AppText>
          <AppText color={colors.textSecondary} centered>
            {isDone ? t('impulse.ride.doneHelp') : t('impulse.ride.help')}
          </AppText>
          <View style={styles.again}>
            {isDone && (
              <Button
                title={t('impulse.ride.again')}
                icon={RotateCcw}
                kind="quiet"
                onPress={restart}
              />
            )}
          </View>
        </View>
      </View>
      <SafetyLine urge={urge} />
    </VerdictPage>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.gutter },
  words: { alignSelf: 'stretch', gap: space.sm },
  // Holds the button's place, so that the ring stays put when the minute ends.
  again: { minHeight: 48 },
});
