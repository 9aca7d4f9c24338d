import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../context/TypeContext';
import { COLUMN_WIDTH, space } from '../styles/theme';

const TALL = 760;

export const useIsTall = () => useWindowDimensions().height >= TALL;

/** A page's width between its gutters, as it would be if the text were of the default size. */
export function useRoom() {
  const { width } = useWindowDimensions();
  return (Math.min(width, COLUMN_WIDTH) - 2 * space.gutter) / useTextScale();
}
