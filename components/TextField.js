import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useFont } from '../hooks/useFont';
import { colors, radii, space, TARGET } from '../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/**
 * A one-line field, with its error beneath it.
 * @param {object} props Also those of `TextInput`.
 * @param {string} props.label
 * @param {import('react').ComponentType} [props.icon]
 * @param {string} [props.error]
 * @param {boolean} [props.clearable]
 */
export default function TextField({ label, icon: Icon, error, clearable, style, ...input }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  // The face never follows the text: on iOS, a change of font breaks a syllable being composed.
  const font = useFont('body');
  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {Icon && <Icon size={18} color={colors.textSecondary} style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          allowFontScaling={false}
          autoCorrect={false}
          keyboardAppearance="dark"
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, font]}
          {...input}
        />
        {clearable && input.value !== '' && (
          <IconButton icon={X} label={t('common.clear')} onPress={() => input.onChangeText('')} />
        )}
      </View>
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color={colors.danger}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: space.md, marginRight: -space.xs, flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
