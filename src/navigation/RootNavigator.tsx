import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useAppStore } from '../hooks/appStore';
import { useDevice } from '../hooks/useDevice';
import { useSettings } from '../hooks/useSettings';
import { useTheme } from '../hooks/useTheme';
import { StackNavigator } from './StackNavigator';

export function RootNavigator() {
  const { splashScreen } = useDevice();
  const { colors, scheme } = useTheme();
  const { hasCompletedOnboarding } = useSettings();
  const entryRoute = useAppStore(state => state.entryRoute);

  const routes = [
    { name: hasCompletedOnboarding ? 'Tabs' : 'Onboarding' },
    ...(entryRoute ? [{ name: entryRoute }] : []),
  ];
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      theme={theme}
      initialState={{ routes }}
      documentTitle={{ enabled: false }}
      onReady={splashScreen.hideSplashScreen}
    >
      <StackNavigator />
    </NavigationContainer>
  );
}
