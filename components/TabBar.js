import { useRoute } from '@react-navigation/native';
import Cherry from 'lucide-react-native/icons/cherry';
import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenTab } from '../hooks/useOpenTab';
import { colors, glow, radii, space, TARGET } from '../styles/theme';
import AppText from './AppText';
import Tappable from './Tappable';

const ICONS = { Places: MapPin, Roulette: Cherry, Hobby: Palette, Impulse: Hand, Settings };

/** `onReselect` is called when the tab that is already open is tapped. */
export default function TabBar({ onReselect }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const current = useRoute().name;
  const openTab = useOpenTab();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}>
      {Object.entries(ICONS).map(([name, Icon]) => {
        const isOpen = name === current;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isOpen}
            onPress={() => (isOpen ? onReselect?.() : openTab(name))}
            style={styles.tab}
          >
            <View style={[styles.circle, isOpen && styles.openCircle]}>
              <Icon size={21} color={isOpen ? colors.accent : colors.textSecondary} />
            </View>
            <AppText
              variant="small"
              maxScale={1}
              color={isOpen ? colors.text : colors.textSecondary}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    paddingHorizontal: space.xs,
    backgroundColor: colors.page,
    borderTopColor: colors.accentBorder,
    borderTopWidth: 1,
    boxShadow: glow,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  circle: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  openCircle: {
    backgroundColor: colors.accentFill,
    borderColor: colors.accentBorder,
    boxShadow: glow,
  },
});
