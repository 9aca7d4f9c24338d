import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../styles/theme';
import AppText from './AppText';
import Tappable from './Tappable';

/**
 * One choice among a few. The options wrap when large text leaves no room.
 * @param {object} props
 * @param {string} props.label Names the group for screen readers.
 * @param {{ value: string, label: string, icon?: import('react').ComponentType }[]} props.options
 *   An option with an icon shows the icon alone.
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 */
export default function Segmented({ label, options, value, onChange, variant = 'label' }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ icon: Icon, ...option }) => {
        const checked = option.value === value;
        const color = checked ? colors.text : colors.textSecondary;
        return (
          <Tappable
            key={option.value}
            role="radio"
            label={option.label}
            checked={checked}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.face, checked && styles.checked]}>
              {Icon ? (
                <Icon size={18} color={color} />
              ) : (
                <AppText variant={variant} color={color} centered>
                  {option.label}
                </AppText>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.fill,
    borderRadius: radii.control,
  },
  option: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.control - 3,
  },
  checked: { backgroundColor: colors.selected },
});
