import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../styles/theme';
import IconButton from './IconButton';
import Page from './Page';

/** The frame of a screen above the tabs, with a back button. It takes the props of `Page`. */
export default function StackPage(page) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const goBack = () => navigation.isFocused() && navigation.goBack();
  return (
    <Page
      leading={
        <IconButton
          icon={ArrowLeft}
          color={colors.text}
          label={t('common.back')}
          onPress={goBack}
        />
      }
      base={<View style={{ height: insets.bottom }} />}
      {...page}
    />
  );
}
