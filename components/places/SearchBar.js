import Dices from 'lucide-react-native/icons/dices';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../context/TypeContext';
import { space, TARGET } from '../../styles/theme';
import Button from '../Button';
import TextField from '../TextField';

const FIELD_WIDTH = 140;

/** The keyword field and, beside it, "Pick for me". */
export default function SearchBar({ keyword, onKeyword, canPick, onPick }) {
  const { t } = useTranslation();
  const textScale = useTextScale();
  return (
    <View style={styles.bar}>
      <TextField
        clearable
        icon={Search}
        label={t('places.search')}
        placeholder={t('places.searchHint')}
        value={keyword}
        onChangeText={onKeyword}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.field, { flexBasis: FIELD_WIDTH * textScale }]}
      />
      <Button
        title={t('places.pick')}
        icon={Dices}
        variant="label"
        disabled={!canPick}
        onPress={onPick}
        style={styles.pick}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginBottom: 6 },
  field: { flexGrow: 100, flexShrink: 1 },
  pick: { flexGrow: 1, minHeight: TARGET, gap: 6, paddingHorizontal: space.md },
});
