import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { hasGoogleMap } from '../../services/mapsApps';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import ClearSkips from './ClearSkips';
import Section from './Section';

/** Says what this very build does, so each note depends on how the build is set up. */
export default function PrivacySection() {
  const { t } = useTranslation();
  const { ads } = useServices();
  const notes = [
    t('settings.privacy.location'),
    hasGoogleMap() ? t('settings.privacy.googleMap') : t('settings.privacy.noMap'),
    ads.isStandIn ? t('settings.privacy.noAds') : t('settings.privacy.ads'),
    t('settings.privacy.storage'),
  ];
  return (
    <Section icon={ShieldCheck} title={t('settings.privacy.title')}>
      {notes.map((note) => (
        <AppText key={note} color={colors.textSecondary}>
          {note}
        </AppText>
      ))}
      <ClearSkips />
    </Section>
  );
}
