import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useLanguage } from '../context/TypeContext';
import { haptics } from '../services/haptics';
import { pickOne } from '../utils/random';
import { REELS } from '../utils/reels';
import { choiceOf, enabledOf } from '../utils/rouletteCategories';
import { useAllowance } from './useAllowance';
import { useStored } from './useStored';

/**
 * The roulette's state. A result is drawn, paid for and stored as the reels start, so leaving
 * while they turn loses nothing.
 * @param {() => void} onLimit Called instead of spinning when no spin is left.
 */
export function useSpin(onLimit) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isStill = useReducedMotion();
  const { spend } = useAllowance('roulette');
  const [categories] = useStored('rouletteCategories');
  const [lastSpin, setLastSpin] = useStored('lastSpin');
  const [{ turn, previous }, setRound] = useState({ turn: 0, previous: null });
  const [stopped, setStopped] = useState(REELS.length);
  const isBusy = useRef(false);
  const winner = lastSpin && choiceOf(lastSpin, language);

  const onStop = useEffectEvent((count) => {
    setStopped(count);
    if (count < REELS.length) return haptics.choice();
    haptics.action();
    isBusy.current = false;
    AccessibilityInfo.announceForAccessibility(t('roulette.announce', { name: winner.label }));
  });

  useEffect(() => {
    if (turn === 0) return undefined;
    const timers = REELS.map(({ stopMs, stillStopMs }, reel) =>
      setTimeout(() => onStop(reel + 1), isStill ? stillStopMs : stopMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [turn, isStill]);

  function start() {
    if (isBusy.current) return;
    isBusy.current = spend(() => {
      setLastSpin(pickOne(enabledOf(categories), Math.random));
      setRound({ turn: turn + 1, previous: winner });
      setStopped(0);
    });
    if (!isBusy.current) onLimit();
  }

  return { turn, winner, previous, stopped, isSpinning: stopped < REELS.length, isStill, start };
}
