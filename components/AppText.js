import { Platform, StyleSheet, Text } from 'react-native';
import { useFont } from '../hooks/useFont';
import { colors } from '../styles/theme';

const LINE_SPACING = 1.35;

/**
 * All text in the app. It applies the user's text size itself, the same way on every platform.
 * @param {object} props Also those of `Text`.
 * @param {keyof import('../styles/theme').typography} [props.variant]
 * @param {string} [props.color]
 * @param {boolean} [props.centered]
 * @param {number} [props.maxScale] For text in a frame that cannot grow.
 */
export default function AppText({
  variant = 'body',
  color = colors.text,
  centered,
  maxScale,
  style,
  children,
  ...rest
}) {
  const font = useFont(variant, children, maxScale);
  const lineHeight = Math.round(font.fontSize * LINE_SPACING);
  return (
    <Text
      allowFontScaling={false}
      // Unlike `View`, a native `Text` doesn't translate `aria-live`.
      {...(Platform.OS === 'android' && { accessibilityLiveRegion: rest['aria-live'] })}
      lineBreakStrategyIOS="hangul-word"
      style={[styles.text, font, { color, lineHeight }, centered && styles.centered, style]}
      {...rest}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: Platform.select({ web: { wordBreak: 'keep-all', overflowWrap: 'anywhere' }, default: {} }),
  centered: { textAlign: 'center' },
});
