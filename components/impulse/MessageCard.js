import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useLanguage } from '../../context/TypeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsTall, useRoom } from '../../hooks/useRoom';
import { colors, heat, radii, space, tint } from '../../styles/theme';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import Logo from '../Logo';
import Alternative from './Alternative';
import Flames from './Flames';
import HeatGround from './HeatGround';
import { URGE_ICONS } from './urgeIcons';

const ROOM_FOR_TITLE_TYPE = 315;
const RISE = 10;

/** Lifts each new message into place. Reanimated leaves this out when motion is reduced. */
function useEntrance(id) {
  const drop = useSharedValue(0);
  useLayoutEffect(() => {
    drop.set(withSequence(withTiming(RISE, { duration: 0 }), withTiming(0, { duration: 220 })));
  }, [drop, id]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
}

/**
 * The reality check and its alternative, on the ground of its intensity.
 * @param {{ message: import('../../constants/impulse').ImpulseMessage }} props
 */
export default function MessageCard({ message }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const entrance = useEntrance(message.id);
  const isTall = useIsTall();
  const isSpacious = useRoom() >= ROOM_FOR_TITLE_TYPE && isTall;
  const { urge, intensity } = message;
  const Icon = URGE_ICONS[urge];
  useAnnouncement(message.text[language]);
  return (
    <View style={[styles.card, { boxShadow: heat[intensity].glow }]}>
      <HeatGround intensity={intensity} style={styles.ground}>
        <View style={styles.watermark}>
          <Icon size={220} strokeWidth={1.25} color={colors.text} />
        </View>
      </HeatGround>
      <View style={styles.head}>
        <View style={styles.urge}>
          <IconBadge icon={Icon} color={colors.text} size={36} />
          <AppText variant="label" style={styles.shrinks}>
            {t(`impulse.urge.${urge}`)}
          </AppText>
        </View>
        <View style={styles.tag}>
          <Flames intensity={intensity} size={14} />
          <AppText variant="small">{t(`impulse.intensity.${intensity}`)}</AppText>
        </View>
      </View>
      <Animated.View aria-live="polite" style={[styles.message, entrance]}>
        <AppText testID="reality-check" variant={isSpacious ? 'title' : 'section'}>
          {message.text[language]}
        </AppText>
      </Animated.View>
      <Alternative message={message} />
      <View aria-hidden style={styles.signature}>
        <Logo size={22} />
        <AppText variant="small" maxScale={1} color={tint(colors.text, 0.75)}>
          {t('common.appName')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.md,
    borderRadius: radii.sheet,
  },
  ground: { borderRadius: radii.sheet },
  watermark: {
    position: 'absolute',
    top: 36,
    right: -44,
    opacity: 0.07,
    transform: [{ rotate: '-14deg' }],
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  urge: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrinks: { flexShrink: 1 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    backgroundColor: colors.shade,
    borderRadius: radii.round,
  },
  message: { flexGrow: 1, justifyContent: 'center', padding: space.xs },
  signature: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
