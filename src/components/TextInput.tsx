import type { ComponentProps, ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { createThemedStyles, maxFontScale, sizes, typography, useTheme } from '../theme';

type Props = ComponentProps<typeof NativeTextInput> & { ref?: Ref<NativeTextInput> };

/** A borderless, themed input. The enclosing row or field draws the outline. */
export function TextInput({ style, ...inputProps }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      disableFullscreenUI
      maxFontSizeMultiplier={maxFontScale.flowing}
      placeholderTextColor={colors.secondary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    ...typography.field,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
  },
}));
