import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { colors } from '../styles/theme';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

/** Asks before something that cannot be undone. `confirm` names the deed, never just "OK". */
export default function ConfirmDialog({ title, message, confirm, cancel, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} icon={TriangleAlert} onClose={onCancel}>
      <AppText color={colors.textSecondary} centered>
        {message}
      </AppText>
      <Button title={confirm} onPress={onConfirm} />
      <Button title={cancel ?? t('common.cancel')} kind="secondary" onPress={onCancel} />
    </Dialog>
  );
}
