import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useLanguage } from '../context/TypeContext';
import {
  canSpin,
  choiceOf,
  DEFAULT_CATEGORIES,
  isSameList,
  MAX_CATEGORIES,
  numbered,
  refusalOf,
  withAdded,
  withMoved,
  without,
  withRenamed,
  withToggled,
} from '../utils/rouletteCategories';
import { MAX_LABEL_LENGTH, tidyLabel } from '../utils/rouletteLabels';
import { useStored } from './useStored';

const LIMITS = { tooLong: MAX_LABEL_LENGTH, full: MAX_CATEGORIES };

/**
 * A working copy of the roulette's categories. Nothing is stored until `save`.
 * `add` and `rename` return the sentence that says why they refused, or null if they didn't.
 */
export function useCategoryDraft() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [saved, setSaved] = useStored('rouletteCategories');
  const [categories, setCategories] = useState(saved);

  // These keep their identity, so that a change to one row leaves the others alone.
  const rowActions = useMemo(
    () => ({
      toggle: (id) => setCategories((list) => withToggled(list, id)),
      move: (id, index) => setCategories((list) => withMoved(list, id, index)),
      remove({ id, label }) {
        setCategories((list) => without(list, id));
        AccessibilityInfo.announceForAccessibility(t('roulette.editor.deleted', { name: label }));
      },
    }),
    [t],
  );

  function explain({ reason, twin }) {
    const name = twin && choiceOf(twin, language).label;
    const sentence = t(`roulette.refusal.${reason}`, { name, max: LIMITS[reason] });
    AccessibilityInfo.announceForAccessibility(sentence);
    return sentence;
  }

  function add(text) {
    const refusal = refusalOf(categories, text);
    if (refusal) return explain(refusal);
    setCategories(withAdded(categories, randomUUID(), text));
    AccessibilityInfo.announceForAccessibility(t('roulette.editor.added', { name: text }));
    return null;
  }

  function rename({ id, label }, text) {
    // An untouched built-in goes on following the language.
    if (tidyLabel(text) === label) return null;
    const refusal = refusalOf(without(categories, id), text);
    if (refusal) return explain(refusal);
    setCategories(withRenamed(categories, id, text));
    return null;
  }

  return {
    categories,
    isChanged: !isSameList(categories, saved),
    canSave: canSpin(categories),
    rowActions,
    add,
    rename,
    reset: () => setCategories(DEFAULT_CATEGORIES),
    save: () => setSaved(numbered(categories)),
  };
}
