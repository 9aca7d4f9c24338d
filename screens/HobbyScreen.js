import { useTranslation } from 'react-i18next';
import TabPage from '../components/TabPage';

export default function HobbyScreen() {
  const { t } = useTranslation();
  return <TabPage title={t('tabs.Hobby')} />;
}
