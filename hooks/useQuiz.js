import { useEffect, useEffectEvent, useState } from 'react';
import { QUESTIONS } from '../constants/hobby/questions';

/** How long the quiz takes to open, and how long a chosen answer stays lit. */
export const PAUSE_MS = 350;

/**
 * A walk through the questions. Answers are taken only in the `asking` phase, so the second half
 * of a double tap, on an answer or on the button that opened the quiz, answers nothing.
 * @param {(answers: number[]) => void} onFinish
 */
export function useQuiz(onFinish) {
  const [{ index, answers, phase }, setQuiz] = useState({
    index: 0,
    answers: [],
    phase: 'opening',
  });

  const moveOn = useEffectEvent(() => {
    const next = phase === 'answered' ? index + 1 : index;
    if (next === QUESTIONS.length) onFinish(answers);
    else setQuiz({ index: next, answers, phase: 'asking' });
  });
  useEffect(() => {
    if (phase === 'asking') return undefined;
    const timer = setTimeout(() => moveOn(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  function choose(optionId) {
    setQuiz((quiz) => {
      if (quiz.phase !== 'asking') return quiz;
      const changed = [...quiz.answers];
      changed[quiz.index] = optionId;
      return { ...quiz, answers: changed, phase: 'answered' };
    });
  }

  /** Returns to the question last answered, which is this one while its answer is still lit. */
  function stepBack() {
    setQuiz((quiz) => {
      const last = quiz.phase === 'answered' ? quiz.index : Math.max(0, quiz.index - 1);
      return { ...quiz, index: last, phase: 'asking' };
    });
  }

  return {
    question: QUESTIONS[index],
    number: index + 1,
    total: QUESTIONS.length,
    /** Also set on a question that the user has come back to. */
    chosenId: answers[index],
    isLocked: phase !== 'asking',
    canStepBack: index > 0 || phase === 'answered',
    choose,
    stepBack,
  };
}
