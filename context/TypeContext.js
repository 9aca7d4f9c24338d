import { createContext, useContext } from 'react';

/** What every piece of text needs to know. It is cheaper per text than `useTranslation`. */
export const TypeContext = createContext({ language: 'en', textScale: 1 });

/** @returns {'en'|'ko'} */
export const useLanguage = () => useContext(TypeContext).language;

/** The user's text size, where 1 is the default. */
export const useTextScale = () => useContext(TypeContext).textScale;
