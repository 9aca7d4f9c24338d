import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSkipLog } from '../../hooks/useSkipLog';
import { showToast } from '../../services/toast';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

/** Clears the record of skipped urges, after asking. */
export default function ClearSkips() {
  const { t } = useTranslation();
  const { total, clear } = useSkipLog();
  const [isAsking, setIsAsking] = useState(false);

  function confirm() {
    clear();
    setIsAsking(false);
    showToast(t('settings.skips.done'));
  }

  return (
    <>
      <Button
        title={t('settings.skips.clear')}
        icon={Eraser}
        kind="secondary"
        disabled={total === 0}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('settings.skips.ask')}
          message={t('settings.skips.warning')}
          confirm={t('settings.skips.confirm')}
          onConfirm={confirm}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
