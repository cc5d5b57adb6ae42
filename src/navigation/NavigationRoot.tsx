import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { UpgradeSheet } from '../components/purchases/UpgradeSheet';
import { Snackbar } from '../components/Snackbar';
import { CallDraftSheet } from '../screens/calls/CallDraftSheet';
import { useServices } from '../services/services';
import { type Theme, useTheme } from '../theme';
import { createLinking } from './linking';
import { RootStack } from './RootStack';

function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.screen,
      card: colors.screen,
      text: colors.text,
      border: colors.outline,
      notification: colors.error,
    },
  };
}

type Props = {
  /** False after a rendering error, which the launch link may have caused. */
  shouldOpenLaunchUrl: boolean;
};

/** The navigator and the overlays that can appear above any screen. */
export function NavigationRoot({ shouldOpenLaunchUrl }: Props): ReactNode {
  const services = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const linking = useMemo(
    () => createLinking(services, shouldOpenLaunchUrl),
    [services, shouldOpenLaunchUrl],
  );
  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <BottomSheetModalProvider>
        <RootStack />
        <Snackbar />
        <UpgradeSheet />
        <CallDraftSheet />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
