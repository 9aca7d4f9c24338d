import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HOBBIES } from '../constants/hobby/hobbies';
import { OUTINGS } from '../constants/plan';
import { useLanguage } from '../context/TypeContext';
import { haptics } from '../services/haptics';
import { localDay } from '../utils/calendar';
import { drawSteps, withPlan } from '../utils/dayPlan';
import { isComplete, NO_TAPS, withTap } from '../utils/tapStreak';
import { useAllowance } from './useAllowance';
import { useFoodChoices } from './useFoodChoices';
import { useStored } from './useStored';

/**
 * Counts taps on the logo, and draws a plan on the seventh.
 * `revealed` is null until then, and its `steps` are null once the day's plans are used up.
 */
export function useHiddenPlan() {
  const { t } = useTranslation();
  const language = useLanguage();
  const foods = useFoodChoices();
  const { spend } = useAllowance('course');
  const [plans, setPlans] = useStored('coursePlans');
  const [revealed, setRevealed] = useState(null);
  const streak = useRef(NO_TAPS);

  useFocusEffect(
    useCallback(() => {
      streak.current = NO_TAPS;
    }, []),
  );

  function draw() {
    const choices = {
      eat: foods,
      go: OUTINGS.map((outing) => ({ ...outing, label: t(`category.${outing.id}`) })),
      do: HOBBIES.map(({ id, emoji, name }) => ({ id, emoji, label: name[language] })),
    };
    const date = localDay(new Date());
    const steps = drawSteps(choices, plans, date, Math.random);
    setPlans(withPlan(plans, date, steps));
    setRevealed({ steps });
  }

  function tap() {
    // A streak stays complete until its dialog closes, so further eager taps count for nothing.
    if (isComplete(streak.current)) return;
    streak.current = withTap(streak.current, Date.now());
    if (!isComplete(streak.current)) return;
    haptics.action();
    if (!spend(draw)) setRevealed({ steps: null });
  }

  function close() {
    streak.current = NO_TAPS;
    setRevealed(null);
  }

  return { revealed, tap, close };
}
