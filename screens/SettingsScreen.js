import { useTranslation } from 'react-i18next';
import TabPage from '../components/TabPage';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return <TabPage title={t('tabs.Settings')} />;
}
