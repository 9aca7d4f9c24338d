import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii } from '../../styles/theme';

/** A thin bar, filled to `percent`. It also takes the props of `View`. */
export default function Meter({ percent, ...rest }) {
  return (
    <View style={styles.track} {...rest}>
      <LinearGradient
        colors={gradients.logo}
        start={{ x: 1, y: 0 }}
        end={{ x: 0, y: 0 }}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 6,
    backgroundColor: colors.hairline,
    borderRadius: radii.round,
  },
  fill: { flex: 1, borderRadius: radii.round },
});
