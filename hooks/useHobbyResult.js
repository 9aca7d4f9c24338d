import { randomUUID } from 'expo-crypto';
import { topMatches, withHobbies } from '../utils/hobbyMatch';
import { useAllowance } from './useAllowance';
import { useStored } from './useStored';

/** The best matches of the last finished quiz, or none. */
export function useLastMatches() {
  const [result] = useStored('hobbyResult');
  return withHobbies(result?.top ?? []);
}

/** @returns {(answers: number[]) => void} Stores a finished quiz's result, and spends one use. */
export function useFinishQuiz() {
  const { spend } = useAllowance('hobby');
  const [, setResult] = useStored('hobbyResult');
  return (answers) => {
    const takenAt = new Date().toISOString();
    const save = () => setResult({ id: randomUUID(), takenAt, answers, top: topMatches(answers) });
    // The limit is checked before question 1. If a refund has taken the use since, the quiz stands.
    if (!spend(save)) save();
  };
}
