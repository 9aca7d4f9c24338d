import { useContext } from 'react';
import { TypeContext } from '../context/TypeContext';
import { KOREAN_FACES, LATIN_FACES } from '../styles/fonts';
import { typography } from '../styles/theme';

const KANA_OR_HANGUL = /[\u3040-\u30ff\u3131-\u318e\uac00-\ud7a3]/;

/**
 * The face and size for a piece of text, at the user's text size.
 * @param {keyof typography} variant
 * @param {unknown} content
 * @param {number} [maxScale]
 */
export function useFont(variant, content, maxScale = Infinity) {
  const { language, textScale } = useContext(TypeContext);
  const { size, weight } = typography[variant];
  const isKorean =
    language === 'ko' || (typeof content === 'string' && KANA_OR_HANGUL.test(content));
  return {
    fontFamily: (isKorean ? KOREAN_FACES : LATIN_FACES)[weight],
    fontSize: size * Math.min(textScale, maxScale),
  };
}
