import { useTranslation } from 'react-i18next';
import Logo from './Logo';
import Tappable from './Tappable';

/** The logo at the top left of every tab. */
export default function LogoButton() {
  const { t } = useTranslation();
  return (
    <Tappable label={t('common.appName')} onPress={() => {}}>
      <Logo size={48} />
    </Tappable>
  );
}
