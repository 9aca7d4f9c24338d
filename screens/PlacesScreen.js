import { useTranslation } from 'react-i18next';
import TabPage from '../components/TabPage';

export default function PlacesScreen() {
  const { t } = useTranslation();
  return <TabPage title={t('tabs.Places')} />;
}
