import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from './EmptyState';

/** A whole-screen message for when the app itself cannot go on. Its children are buttons. */
export default function Trouble(state) {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState icon={TriangleAlert} {...state} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingVertical: 48 },
});
