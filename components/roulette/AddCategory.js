import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../styles/theme';
import IconButton from '../IconButton';
import TextField from '../TextField';

/**
 * The field for a new category. It stays above the list, out of the keyboard's reach.
 * @param {{ field: ReturnType<typeof import('../../hooks/useLabelField').useLabelField> }} props
 */
export default function AddCategory({ field }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <TextField
        label={t('roulette.editor.newCategory')}
        style={styles.field}
        {...field.inputProps}
      />
      <IconButton
        icon={Plus}
        color={colors.text}
        label={t('roulette.editor.add')}
        onPress={field.submit}
        style={styles.add}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderBottomColor: colors.hairline,
    borderBottomWidth: 1,
  },
  field: { flex: 1 },
  add: {
    width: 46,
    height: 46,
    backgroundColor: colors.selected,
    borderColor: colors.accentBorder,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
