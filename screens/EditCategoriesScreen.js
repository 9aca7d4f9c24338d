import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import ConfirmDialog from '../components/ConfirmDialog';
import Notice from '../components/Notice';
import AddCategory from '../components/roulette/AddCategory';
import CategoryList from '../components/roulette/CategoryList';
import RenameDialog from '../components/roulette/RenameDialog';
import StackPage from '../components/StackPage';
import { useCategoryDraft } from '../hooks/useCategoryDraft';
import { useLabelField } from '../hooks/useLabelField';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { showToast } from '../services/toast';
import { colors } from '../styles/theme';
import { MIN_ENABLED } from '../utils/rouletteCategories';

export default function EditCategoriesScreen() {
  const { t } = useTranslation();
  const draft = useCategoryDraft();
  const newLabel = useLabelField('', draft.add);
  const [renaming, setRenaming] = useState(null);
  const [question, setQuestion] = useState(null);
  const leave = useLeaveGuard(draft.isChanged || newLabel.isEdited, () => setQuestion('leave'));

  function save() {
    draft.save();
    showToast(t('roulette.editor.saved'));
    leave();
  }

  function confirm() {
    setQuestion(null);
    const deeds = { leave, reset: draft.reset, unadded: save };
    deeds[question]();
  }

  return (
    <StackPage
      title={t('roulette.edit')}
      scrolls={false}
      footer={
        <>
          {!draft.canSave && (
            <Notice color={colors.warning}>
              {t('roulette.editor.needsMore', { min: MIN_ENABLED })}
            </Notice>
          )}
          <Button
            title={t('roulette.editor.save')}
            disabled={!draft.canSave}
            onPress={() => (newLabel.isEdited ? setQuestion('unadded') : save())}
          />
        </>
      }
    >
      <AddCategory field={newLabel} />
      <CategoryList categories={draft.categories} actions={draft.rowActions} onRename={setRenaming}>
        <Button
          title={t('roulette.reset')}
          icon={RotateCcw}
          kind="quiet"
          onPress={() => setQuestion('reset')}
        />
      </CategoryList>
      {renaming && (
        <RenameDialog
          label={renaming.label}
          onRename={(text) => draft.rename(renaming, text)}
          onClose={() => setRenaming(null)}
        />
      )}
      {question && (
        <ConfirmDialog
          title={t(`roulette.ask.${question}.title`)}
          message={t(`roulette.ask.${question}.message`, { name: newLabel.text.trim() })}
          confirm={t(`roulette.ask.${question}.confirm`)}
          cancel={t('roulette.editor.keepEditing')}
          onConfirm={confirm}
          onCancel={() => setQuestion(null)}
        />
      )}
    </StackPage>
  );
}
