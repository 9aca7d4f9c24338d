import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../../styles/theme';

const SLIDE = { duration: 160 };

/**
 * A row that sits where its sorter says, and lifts while it is held.
 * @param {{ id: string, sorter: ReturnType<typeof import('../../hooks/useRowSorter').useRowSorter> }} props
 */
export default function SortableRow({ id, sorter, style, children }) {
  const { layout, held, measure } = sorter;
  const placement = useAnimatedStyle(() => {
    const isHeld = held.get()?.id === id;
    // A row that has just been added is drawn once before the sorter hears of it.
    const top = isHeld ? held.get().top : withTiming(layout.get().tops[id] ?? 0, SLIDE);
    return {
      zIndex: isHeld ? 1 : 0,
      backgroundColor: isHeld ? colors.cardBorder : colors.page,
      transform: [{ translateY: top }],
    };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => measure(id, nativeEvent.layout.height)}
      style={[styles.row, style, placement]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
});
