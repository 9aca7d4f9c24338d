const DEFAULT_FONT_PX = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;

/** The browser's font size setting, which react-native-web would ignore. */
export const useSystemTextScale = () => scale;
