import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useExclusive } from '../../hooks/useExclusive';
import { colors } from '../../styles/theme';
import PlaceRow from './PlaceRow';

// FlashList measures every row whenever it renders. What lies above the rows changes with each key
// and each step of the slider, so it travels by context and the list renders only for new rows.
const AboveRows = createContext(null);
const Header = () => useContext(AboveRows);

const NOT_HELD = { disabled: true };
const idOf = (place) => place.id;

/** The rows, beneath children that scroll with them. `ref` is the FlashList's. */
export default function PlacesList({ ref, rows, onOpen, onMore, onRefresh, children }) {
  const [isRefreshing, run] = useExclusive();
  const latest = useRef(null);
  useEffect(() => {
    latest.current = { onMore, onRefresh };
  });

  // FlashList drops its layouts while it renders. If that render were a deferred one, React could
  // pause it, and a row still on screen would throw on being measured. State set here never is.
  const [data, setData] = useState(rows);
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useEffect(() => setData(rows), [rows]);

  return (
    <AboveRows value={children}>
      <FlashList
        ref={ref}
        data={data}
        keyExtractor={idOf}
        renderItem={({ item }) => <PlaceRow place={item} onOpen={onOpen} />}
        onEndReached={() => latest.current?.onMore()}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={NOT_HELD}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={Header}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => run(latest.current.onRefresh)}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
          />
        }
      />
    </AboveRows>
  );
}
