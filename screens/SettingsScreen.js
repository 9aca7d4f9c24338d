import Database from 'lucide-react-native/icons/database';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ChoiceSetting from '../components/settings/ChoiceSetting';
import PrivacySection from '../components/settings/PrivacySection';
import PurchaseSection from '../components/settings/PurchaseSection';
import Section from '../components/settings/Section';
import TabPage from '../components/TabPage';
import { LANGUAGE_SETTINGS, MAPS_APPS, UNITS } from '../constants/choices';
import { useServices } from '../context/ServicesContext';
import { colors } from '../styles/theme';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { places } = useServices();
  return (
    <TabPage title={t('tabs.Settings')}>
      <Section icon={SlidersHorizontal} title={t('settings.preferences')}>
        <ChoiceSetting name="language" values={LANGUAGE_SETTINGS} />
        <ChoiceSetting name="unit" values={UNITS} />
        <ChoiceSetting name="mapsApp" values={MAPS_APPS} />
      </Section>
      <PurchaseSection />
      <PrivacySection />
      <Section icon={Database} title={t('sources.section')}>
        <AppText color={colors.textSecondary}>
          {t('sources.summary', { count: places.about.placeCount })}
        </AppText>
        <Button
          title={t('sources.open')}
          kind="secondary"
          onPress={() => navigation.navigate('Sources')}
        />
      </Section>
    </TabPage>
  );
}
