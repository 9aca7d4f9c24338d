import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../context/TypeContext';
import { colors, space } from '../../styles/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Segmented from '../Segmented';
import Tappable from '../Tappable';

const NARROW_SCREEN = 375;

/** Beside the logo: the centre in use, the way back to "my location", and the view toggle. */
export default function PlacesHeader({ city, onBrowse, onMyLocation, view, onView }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const centre = city ? city.name[language] : t('places.myLocation');
  const isCramped = useWindowDimensions().width < NARROW_SCREEN && Boolean(city);
  return (
    <>
      <View style={styles.centre}>
        <Tappable label={t('places.centre', { centre })} onPress={onBrowse} style={styles.name}>
          <AppText
            role="heading"
            variant={isCramped ? 'small' : 'row'}
            maxScale={1}
            style={styles.shrink}
          >
            {centre}
          </AppText>
          {!isCramped && (
            <ChevronDown size={16} color={colors.textSecondary} style={styles.chevron} />
          )}
        </Tappable>
        {city && (
          <IconButton
            icon={LocateFixed}
            color={colors.accent}
            label={t('places.useMyLocation')}
            onPress={onMyLocation}
          />
        )}
      </View>
      <Segmented
        label={t('places.view.title')}
        options={[
          { value: 'list', label: t('places.view.list'), icon: List },
          { value: 'radar', label: t('places.view.radar'), icon: Radar },
        ]}
        value={view}
        onChange={onView}
      />
    </>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
  chevron: { flexShrink: 0 },
});
