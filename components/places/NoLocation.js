import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { openSettings } from '../../services/links';
import { showToast } from '../../services/toast';
import Button from '../Button';
import EmptyState from '../EmptyState';
import BrowseButton from './BrowseButton';

const ICONS = { unasked: MapPin, denied: MapPinOff, off: LocateOff, lost: LocateOff };

/** Why there is no position to search from, and each way to get one. */
export default function NoLocation({ where: { status, canAskAgain, ask, retry }, onBrowse }) {
  const { t } = useTranslation();
  const showSettings = () => openSettings().catch(() => showToast(t('location.noSettings')));
  return (
    <EmptyState
      icon={ICONS[status]}
      title={t(`location.${status}.title`)}
      help={t(`location.${status}.help`)}
    >
      {status === 'unasked' && <Button title={t('location.allow')} onPress={ask} />}
      {status === 'denied' && <Button title={t('location.openSettings')} onPress={showSettings} />}
      {/* Android's "Only this time" later reads as denied, though asking again works. */}
      {status === 'denied' && canAskAgain && (
        <Button title={t('location.askAgain')} kind="secondary" onPress={ask} />
      )}
      {(status === 'off' || status === 'lost') && (
        <Button title={t('common.retry')} onPress={retry} />
      )}
      <BrowseButton onPress={onBrowse} />
    </EmptyState>
  );
}
