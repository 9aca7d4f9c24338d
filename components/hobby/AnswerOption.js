import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { useTextScale } from '../../context/TypeContext';
import { colors, glow } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import Tappable from '../Tappable';
import EmojiBadge from '../EmojiBadge';

// Above this text size the words need the emoji's room.
const ROOMY_SCALE = 1.4;

export default function AnswerOption({ emoji, label, isChosen, onPress }) {
  const hasRoom = useTextScale() <= ROOMY_SCALE;
  return (
    <Tappable role="radio" label={label} checked={isChosen} onPress={onPress}>
      <Card style={[styles.option, isChosen && styles.chosen]}>
        {hasRoom && <EmojiBadge emoji={emoji} />}
        <AppText variant="button" style={styles.label}>
          {label}
        </AppText>
        <CircleCheck size={20} color={isChosen ? colors.textAccent : colors.clear} />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center' },
  chosen: { backgroundColor: colors.accentFill, borderColor: colors.accent, boxShadow: glow },
  label: { flex: 1 },
});
