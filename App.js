import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import Startup from './components/Startup';
import ToastHost from './components/ToastHost';
import LanguageProvider from './context/LanguageProvider';
import { ServicesContext } from './context/ServicesContext';
import { useEntitlementCheck } from './hooks/usePurchase';
import EditCategoriesScreen from './screens/EditCategoriesScreen';
import HobbyQuizScreen from './screens/HobbyQuizScreen';
import HobbyResultScreen from './screens/HobbyResultScreen';
import HobbyScreen from './screens/HobbyScreen';
import ImpulseCheckScreen from './screens/ImpulseCheckScreen';
import ImpulseScreen from './screens/ImpulseScreen';
import PlacesScreen from './screens/PlacesScreen';
import RideItOutScreen from './screens/RideItOutScreen';
import RouletteScreen from './screens/RouletteScreen';
import SettingsScreen from './screens/SettingsScreen';
import SourcesScreen from './screens/SourcesScreen';
import { colors, COLUMN_WIDTH } from './styles/theme';

const Stack = createNativeStackNavigator();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };
const TAB = { animation: 'fade', animationDuration: 150, gestureEnabled: false };
const DEEPER = { animation: 'slide_from_right', animationDuration: 250 };

function Screens() {
  const { t } = useTranslation();
  useEntitlementCheck();
  return (
    <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={TAB}>
          <Stack.Screen name="Places" component={PlacesScreen} />
          <Stack.Screen name="Roulette" component={RouletteScreen} />
          <Stack.Screen name="Hobby" component={HobbyScreen} />
          <Stack.Screen name="Impulse" component={ImpulseScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={DEEPER}>
          <Stack.Screen name="EditCategories" component={EditCategoriesScreen} />
          <Stack.Screen name="HobbyQuiz" component={HobbyQuizScreen} />
          <Stack.Screen name="HobbyResult" component={HobbyResultScreen} />
          <Stack.Screen name="ImpulseCheck" component={ImpulseCheckScreen} />
          <Stack.Screen name="RideItOut" component={RideItOutScreen} />
          <Stack.Screen name="Sources" component={SourcesScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** @param {{ services: ReturnType<typeof import('./services').createServices> }} props */
export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <LanguageProvider>
              <StatusBar style="light" />
              <View style={styles.column}>
                <ErrorBoundary>
                  <Startup>
                    <Screens />
                  </Startup>
                </ErrorBoundary>
              </View>
              <ToastHost />
            </LanguageProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.beyondPage },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
