import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabelField } from '../../hooks/useLabelField';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import TextField from '../TextField';

/**
 * Renames a category in a dialog, which rises above the keyboard wherever the row is. Its question
 * about a changed name takes the place of the field, since iOS cannot open a second dialog.
 * @param {{ label: string, onRename: (text: string) => string | null, onClose: () => void }} props
 */
export default function RenameDialog({ label, onRename, onClose }) {
  const { t } = useTranslation();
  const field = useLabelField(label, onRename, onClose);
  const [isAsking, setIsAsking] = useState(false);
  const cancel = () => (field.isEdited && field.text !== '' ? setIsAsking(true) : onClose());
  const resume = () => setIsAsking(false);

  return isAsking ? (
    <Dialog title={t('roulette.rename.discardTitle')} icon={Pencil} onClose={resume}>
      <AppText variant="row" centered>
        {field.text}
      </AppText>
      <Button title={t('roulette.rename.discard')} onPress={onClose} />
      <Button title={t('roulette.editor.keepEditing')} kind="secondary" onPress={resume} />
    </Dialog>
  ) : (
    <Dialog title={t('roulette.rename.title')} icon={Pencil} onClose={cancel}>
      <TextField label={t('roulette.rename.field')} autoFocus clearable {...field.inputProps} />
      <Button title={t('roulette.rename.confirm')} onPress={field.submit} />
      <Button title={t('common.cancel')} kind="secondary" onPress={cancel} />
    </Dialog>
  );
}
