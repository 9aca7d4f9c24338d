import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { haptics } from '../services/haptics';
import { createRowSorter, stackRows } from '../utils/rowSorter';

const FRAME_MS = 16;

// Less than a scroll view needs, so a drag that starts on a handle is never taken for a scroll.
const SLOP = 2;

/**
 * Drag to reorder, for a list that starts at the top of its scroll view. Rows draw themselves
 * from `layout` and `held`, so a drag renders nothing until it ends.
 * @param {string[]} ids
 * @param {(id: string, index: number) => void} onMove Must keep its identity.
 * @param {(offset: number) => void} scrollTo Must keep its identity.
 */
export function useRowSorter(ids, onMove, scrollTo) {
  const layout = useSharedValue(stackRows(ids));
  const held = useSharedValue(null);
  const [isDragging, setIsDragging] = useState(false);
  const [sorter] = useState(() =>
    createRowSorter(ids, {
      place: (next) => layout.set(next),
      hold: (next) => held.set(next),
      scrollTo,
      onPass: haptics.choice,
    }),
  );

  useLayoutEffect(() => sorter.setIds(ids), [ids, sorter]);

  useEffect(() => {
    if (!isDragging) return undefined;
    const timer = setInterval(sorter.scrollAtEdge, FRAME_MS);
    return () => clearInterval(timer);
  }, [isDragging, sorter]);

  return useMemo(() => {
    function dragOf(id) {
      // The handle moves with the finger, so only screen coordinates tell how far it has come.
      // The worklet compiler copies variables into each callback, but they can share an object.
      const start = { y: 0 };
      return Gesture.Pan()
        .runOnJS(true)
        .minDistance(SLOP)
        .onBegin(({ absoluteY }) => {
          start.y = absoluteY;
        })
        .onStart(({ absoluteY }) => {
          if (!sorter.grab(id)) return;
          haptics.action();
          setIsDragging(true);
          sorter.move(id, absoluteY - start.y);
        })
        .onUpdate(({ absoluteY }) => sorter.move(id, absoluteY - start.y))
        .onEnd((_event, isDropped) => {
          const index = sorter.release(id, isDropped);
          if (index === null) return;
          setIsDragging(false);
          onMove(id, index);
        });
    }

    return {
      layout,
      held,
      dragOf,
      measure: sorter.setRowHeight,
      scrollProps: {
        scrollEventThrottle: FRAME_MS,
        onScroll: ({ nativeEvent }) => sorter.setOffset(nativeEvent.contentOffset.y),
        onLayout: ({ nativeEvent }) => sorter.setWindowHeight(nativeEvent.layout.height),
      },
    };
  }, [held, layout, onMove, sorter]);
}
