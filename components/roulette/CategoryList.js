import Utensils from 'lucide-react-native/icons/utensils';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useRowSorter } from '../../hooks/useRowSorter';
import { space } from '../../styles/theme';
import EmptyState from '../EmptyState';
import CategoryRow from './CategoryRow';

// The rest are drawn after the screen has opened.
const FIRST_ROWS = 4;

/**
 * The editor's rows, with its children beneath them.
 * @param {object} props
 * @param {import('../../utils/rouletteCategories').RouletteCategory[]} props.categories
 * @param {object} props.actions The `rowActions` of `useCategoryDraft`.
 * @param {(choice: import('../../utils/rouletteCategories').FoodChoice) => void} props.onRename
 */
export default function CategoryList({ categories, actions, onRename, children }) {
  const { t } = useTranslation();
  const scroller = useRef(null);
  const scrollTo = useCallback((y) => scroller.current.scrollTo({ y, animated: false }), []);
  const ids = useMemo(() => categories.map(({ id }) => id), [categories]);
  const sorter = useRowSorter(ids, actions.move, scrollTo);
  const drawn = useDeferredValue(Infinity, FIRST_ROWS);
  const { layout } = sorter;
  const size = useAnimatedStyle(() => ({ height: layout.get().height }));

  // New categories arrive at the top.
  const shownCount = useRef(ids.length);
  useEffect(() => {
    if (ids.length > shownCount.current) scrollTo(0);
    shownCount.current = ids.length;
  }, [ids.length, scrollTo]);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...sorter.scrollProps}>
      <Animated.View style={size}>
        {categories.slice(0, drawn).map((category, index) => (
          <CategoryRow
            key={category.id}
            category={category}
            index={index}
            total={categories.length}
            sorter={sorter}
            actions={actions}
            onRename={onRename}
          />
        ))}
      </Animated.View>
      {categories.length === 0 && (
        <EmptyState
          icon={Utensils}
          title={t('roulette.editor.emptyTitle')}
          help={t('roulette.editor.emptyHelp')}
        />
      )}
      <View style={styles.foot}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: space.gutter, paddingVertical: space.md },
});
