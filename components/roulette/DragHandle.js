import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, TARGET } from '../../styles/theme';

const STEPS = { increment: -1, decrement: 1, ArrowUp: -1, ArrowDown: 1 };

/**
 * Where a row is picked up. To a screen reader or a keyboard it is a slider, and up is up the list.
 * @param {{ name: string, index: number, total: number, drag: object, onMove: (index: number) => void }} props
 */
export default function DragHandle({ name, index, total, drag, onMove }) {
  const { t } = useTranslation();

  function onKeyDown(event) {
    if (!STEPS[event.key]) return;
    event.preventDefault();
    onMove(index + STEPS[event.key]);
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        collapsable={false}
        // VoiceOver takes `role="slider"` for no role at all.
        accessibilityRole="adjustable"
        aria-label={t('roulette.editor.reorder', { name })}
        aria-valuemin={1}
        aria-valuemax={total}
        aria-valuenow={total - index}
        aria-valuetext={t('roulette.editor.position', { position: index + 1, total })}
        accessibilityActions={[
          { name: 'increment', label: t('roulette.editor.moveUp') },
          { name: 'decrement', label: t('roulette.editor.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => onMove(index + STEPS[nativeEvent.actionName])}
        {...(Platform.OS === 'web' && { tabIndex: 0, onKeyDown })}
        style={styles.handle}
      >
        <GripVertical size={20} color={colors.textSecondary} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: TARGET, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
