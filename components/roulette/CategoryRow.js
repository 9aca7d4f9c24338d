import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useLanguage, useTextScale } from '../../context/TypeContext';
import { colors, space } from '../../styles/theme';
import { choiceOf } from '../../utils/rouletteCategories';
import { ROW_HEIGHT } from '../../utils/rowSorter';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Tappable from '../Tappable';
import DragHandle from './DragHandle';
import SortableRow from './SortableRow';
import Toggle from './Toggle';

// Above this text size a name needs the whole width, and the controls go beneath it.
const STACKED_SCALE = 1.3;

const Controls = memo(function Controls({ category, actions, onRename }) {
  const { t } = useTranslation();
  const choice = choiceOf(category, useLanguage());
  const isStacked = useTextScale() > STACKED_SCALE;
  const { id, label: name, emoji } = choice;
  return (
    <View style={[styles.controls, isStacked && styles.stacked]}>
      <Tappable
        label={t('roulette.editor.rename', { name })}
        onPress={() => onRename(choice)}
        style={[styles.name, isStacked && styles.wholeLine]}
      >
        <Text allowFontScaling={false} style={[styles.emoji, !category.enabled && styles.off]}>
          {emoji}
        </Text>
        <AppText
          variant="button"
          maxScale={1.75}
          color={category.enabled ? colors.text : colors.textSecondary}
          style={styles.label}
        >
          {name}
        </AppText>
        <Pencil size={13} color={colors.textSecondary} style={styles.pencil} />
      </Tappable>
      <IconButton
        icon={Trash}
        label={t('roulette.editor.delete', { name })}
        onPress={() => actions.remove(choice)}
      />
      <Toggle label={name} checked={category.enabled} onPress={() => actions.toggle(id)} />
    </View>
  );
});

/** One category in the editor: drag it, tap its name to rename it, delete it or switch it off. */
export default memo(function CategoryRow({ category, index, total, sorter, actions, onRename }) {
  const { id, label } = choiceOf(category, useLanguage());
  const drag = useMemo(() => sorter.dragOf(id), [id, sorter]);
  return (
    <SortableRow id={id} sorter={sorter} style={styles.row}>
      <DragHandle
        name={label}
        index={index}
        total={total}
        drag={drag}
        onMove={(place) => actions.move(id, place)}
      />
      <Controls category={category} actions={actions} onRename={onRename} />
    </SortableRow>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    paddingLeft: space.xs,
    paddingRight: space.gutter,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  controls: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
  wholeLine: { width: '100%' },
  emoji: { flexShrink: 0, fontSize: 22, color: colors.text },
  off: { opacity: 0.4 },
  label: { flexShrink: 1 },
  pencil: { flexShrink: 0 },
});
