import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import StackPage from '../components/StackPage';
import { useServices } from '../context/ServicesContext';
import { colors, space } from '../styles/theme';

/** The credit that each source of the pack asks for, in its publisher's own words. */
export default function SourcesScreen() {
  const { t } = useTranslation();
  const { places } = useServices();
  return (
    <StackPage title={t('sources.title')}>
      {places.about.sources.map(({ id, title, attribution, licence, year, rows }) => (
        <Card key={id} style={styles.source}>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          {[attribution, licence && t('sources.licence', { licence })]
            .filter(Boolean)
            .map((line) => (
              <AppText key={line} variant="caption" color={colors.textSecondary}>
                {line}
              </AppText>
            ))}
          <AppText variant="caption" color={colors.textAccent}>
            {[year, t('sources.rows', { count: rows })].filter(Boolean).join(' · ')}
          </AppText>
        </Card>
      ))}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  source: { gap: space.xs },
});
