import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INTENSITIES } from '../../constants/choices';
import { useRoom } from '../../hooks/useRoom';
import { colors, heat, radii, space, tint } from '../../styles/theme';
import AppText from '../AppText';
import Tappable from '../Tappable';
import Flames from './Flames';
import HeatGround from './HeatGround';

const ROOM_FOR_THREE = 230;
const BORDER = 1.5;

function look(intensity, isChosen) {
  const { flame, glow, ground } = heat[intensity];
  return isChosen
    ? { borderColor: flame, boxShadow: glow }
    : { borderColor: tint(flame, 0.22), backgroundColor: tint(ground[0], 0.16) };
}

/** Mild, medium and spicy: more flames, a redder ground and a wider glow at each step. */
export default function IntensityPicker({ value, onChange }) {
  const { t } = useTranslation();
  const isStacked = useRoom() < ROOM_FOR_THREE;
  return (
    <View style={styles.picker}>
      <View
        role="radiogroup"
        aria-label={t('impulse.howHot')}
        style={[styles.options, !isStacked && styles.row]}
      >
        {INTENSITIES.map((intensity) => {
          const isChosen = intensity === value;
          return (
            <Tappable
              key={intensity}
              role="radio"
              checked={isChosen}
              onPress={() => onChange(intensity)}
              style={[styles.option, !isStacked && styles.third, look(intensity, isChosen)]}
            >
              {isChosen && <HeatGround intensity={intensity} style={styles.ground} />}
              <Flames intensity={intensity} size={22} isLit={isChosen} />
              <AppText variant="label" color={isChosen ? colors.text : colors.textSecondary}>
                {t(`impulse.intensity.${intensity}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
      <AppText aria-live="polite" variant="caption" color={heat[value].flame} centered>
        {t(`impulse.voice.${value}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.md },
  options: { gap: space.sm },
  row: { flexDirection: 'row' },
  third: { flex: 1 },
  option: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 10,
    borderWidth: BORDER,
    borderRadius: radii.card,
  },
  ground: { borderRadius: radii.card - BORDER },
});
