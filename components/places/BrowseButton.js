import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import Button from '../Button';

/** "Browse a city", unless the pack covers none of the listed cities. */
export default function BrowseButton({ kind = 'secondary', onPress }) {
  const { t } = useTranslation();
  const { places } = useServices();
  if (places.about.cities.length === 0) return null;
  return <Button title={t('cities.browse')} icon={Globe} kind={kind} onPress={onPress} />;
}
