import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii } from '../../styles/theme';
import Tappable from '../Tappable';

/** An on-off switch with a full-size target. It takes the props of `Tappable`. */
export default function Toggle({ checked, ...rest }) {
  return (
    <Tappable role="switch" checked={checked} {...rest}>
      <View style={[styles.track, checked && styles.trackOn]}>
        <View style={[styles.knob, checked && styles.knobOn]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, backgroundColor: colors.cardBorder, borderRadius: radii.round },
  trackOn: { alignItems: 'flex-end', backgroundColor: gradients.button[0] },
  knob: { width: 22, height: 22, backgroundColor: colors.textSecondary, borderRadius: radii.round },
  knobOn: { backgroundColor: colors.text },
});
