import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppEffects } from './AppEffects';
import { ErrorBoundary } from './components/states/ErrorBoundary';
import { createQueryClient } from './hooks/queryClient';
import { NavigationRoot } from './navigation/NavigationRoot';
import { type Services, ServicesContext } from './services/services';
import { StorageProvider } from './StorageProvider';
import { darkTheme, lightTheme, ThemeContext } from './theme';

export function App({ services }: { services: Services }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.screen }}>
      <StatusBar style="auto" />
      <ServicesContext value={services}>
        <ThemeContext value={theme}>
          <QueryClientProvider client={queryClient}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StorageProvider>
                  <ErrorBoundary>
                    {(hasRecovered) => (
                      <>
                        <NavigationRoot shouldOpenLaunchUrl={!hasRecovered} />
                        <AppEffects />
                      </>
                    )}
                  </ErrorBoundary>
                </StorageProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </QueryClientProvider>
        </ThemeContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
