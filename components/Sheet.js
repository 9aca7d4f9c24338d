import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, COLUMN_WIDTH, radii, space } from '../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';

const RISE = 48;
const DRAG_TO_CLOSE = 80;

/**
 * A panel at the foot of the screen. Mount it to open it.
 * @param {object} props
 * @param {string} props.title
 * @param {() => void} props.onClose
 * @param {boolean} [props.fills] Takes the whole height, and leaves scrolling to its children.
 */
export default function Sheet({ title, onClose, fills, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: 200 })), [drop]);

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DRAG_TO_CLOSE) scheduleOnRN(onClose);
      else drop.set(withTiming(0));
    });

  return (
    <Overlay label={title} onClose={onClose} justify="flex-end">
      <Animated.View
        style={[styles.sheet, fills && styles.fill, { paddingBottom: insets.bottom }, position]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.head}>
              <AppText role="heading" variant="section" maxScale={1.5} style={styles.fill}>
                {title}
              </AppText>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {fills ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    backgroundColor: colors.cardBorder,
    borderRadius: radii.round,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  body: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
