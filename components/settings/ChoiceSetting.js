import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/useStored';
import { colors, space } from '../../styles/theme';
import AppText from '../AppText';
import Segmented from '../Segmented';

/** One stored setting, chosen from `values`. Its strings are under `settings.<name>`. */
export default function ChoiceSetting({ name, values }) {
  const { t } = useTranslation();
  const [value, setValue] = useSetting(name);
  const title = t(`settings.${name}.title`);
  return (
    <View style={styles.setting}>
      <AppText variant="caption" color={colors.textSecondary}>
        {title}
      </AppText>
      <Segmented
        label={title}
        options={values.map((each) => ({ value: each, label: t(`settings.${name}.${each}`) }))}
        value={value}
        onChange={setValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: space.xs },
});
