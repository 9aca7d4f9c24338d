import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { URGES } from '../../constants/choices';
import { useRoom } from '../../hooks/useRoom';
import { colors, radii, space, tint, urgeColors } from '../../styles/theme';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import Tappable from '../Tappable';
import { URGE_ICONS } from './urgeIcons';

const ROOM_FOR_FOUR = 315;
const ROOM_FOR_ICON_BESIDE = 260;

const chosenLook = (color) => ({
  borderColor: color,
  backgroundColor: tint(color, 0.16),
  boxShadow: `0 0 12px ${tint(color, 0.35)}`,
});

/** The eight urges, four to a row, or two on a small screen or with large text. */
export default function UrgeGrid({ value, onChange }) {
  const { t } = useTranslation();
  const room = useRoom();
  const isFourAcross = room >= ROOM_FOR_FOUR;
  const isIconBeside = !isFourAcross && room >= ROOM_FOR_ICON_BESIDE;
  return (
    <View role="radiogroup" aria-label={t('impulse.whichUrge')} style={styles.grid}>
      {URGES.map((urge) => (
        <Tappable
          key={urge}
          role="radio"
          checked={urge === value}
          onPress={() => onChange(urge)}
          style={[
            styles.tile,
            isFourAcross ? styles.quarter : styles.half,
            isIconBeside && styles.iconBeside,
            urge === value && chosenLook(urgeColors[urge]),
          ]}
        >
          <IconBadge
            icon={URGE_ICONS[urge]}
            color={urgeColors[urge]}
            size={isIconBeside ? 36 : 44}
          />
          <View style={styles.name}>
            <AppText variant="small" centered={!isIconBeside}>
              {t(`impulse.urge.${urge}`)}
            </AppText>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 10,
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
  // Each is a little under its share, and grows to fill what the gaps leave.
  quarter: { width: '21%' },
  half: { width: '40%' },
  iconBeside: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
  },
  name: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', justifyContent: 'center' },
});
