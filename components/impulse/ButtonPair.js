import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../hooks/useRoom';
import { space } from '../../styles/theme';

const ROOM_FOR_TWO = 270;

/** Whether two buttons fit side by side. */
export const useFitsPair = () => useRoom() >= ROOM_FOR_TWO;

/** Two buttons side by side, or one above the other when large text leaves no room. */
export default function ButtonPair({ children }) {
  const fits = useFitsPair();
  return (
    <View style={[styles.pair, fits && styles.row]}>
      {Children.map(children, (button) => (
        <View style={fits && styles.half}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1, minWidth: '45%' },
});
