import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { EntitlementGate } from '../components/purchases/EntitlementGate';
import type { ProductId } from '../lib/purchases/products';
import { fontWeights, typography, useTheme } from '../theme';

/** For a screen that draws `ScreenHeader` itself. */
export const WITHOUT_HEADER: NativeStackNavigationOptions = { headerShown: false };

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerTintColor: colors.text,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontSize: typography.heading.fontSize, fontWeight: fontWeights.semibold },
  };
}

/** Returns a screen `layout` that draws the locked view unless `productId` is owned. */
export function createGatedLayout(
  productId: ProductId,
): (props: { children: ReactElement }) => ReactElement {
  return function renderGatedScreen({ children }) {
    return <EntitlementGate productId={productId}>{children}</EntitlementGate>;
  };
}
