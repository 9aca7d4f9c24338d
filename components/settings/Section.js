import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import IconBadge from '../IconBadge';

/** A card of settings under an icon and a title. */
export default function Section({ icon, title, children }) {
  return (
    <Card>
      <View style={styles.head}>
        <IconBadge icon={icon} size={32} />
        <AppText role="heading" variant="row" maxScale={1.6} style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
