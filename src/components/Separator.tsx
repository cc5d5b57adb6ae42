import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, sizes } from '../theme';

export function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: sizes.rowInset,
    backgroundColor: colors.outline,
  },
}));
