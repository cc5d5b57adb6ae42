import type { ComponentType, ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { Button } from '../src/components/Button';
import { Text } from '../src/components/Text';
import type { DialogRequest, Dialogs } from '../src/services/system';
import {
  createThemedStyles,
  darkTheme,
  lightTheme,
  radius,
  spacing,
  ThemeContext,
} from '../src/theme';

type OpenDialog = DialogRequest<unknown> & { onAnswer: (actionIndex: number) => void };

/** Unlike a native dialog, it takes any number of actions. Render `DialogHost` after the app. */
export type FakeDialogs = Dialogs & { DialogHost: ComponentType };

function DialogCard({ title, message, actions, cancelLabel, onAnswer }: OpenDialog): ReactNode {
  const styles = useStyles();
  const buttons = [...actions, { label: cancelLabel, isDestructive: false }];
  return (
    <View style={styles.scrim}>
      <View role="alertdialog" aria-label={title} testID="dialog" style={styles.card}>
        <View style={styles.texts}>
          <Text variant="heading" isCentered>
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" isCentered>
              {message}
            </Text>
          ) : null}
        </View>
        <ScrollView>
          {buttons.map(({ label, isDestructive }, index) => (
            <Button
              key={index}
              label={label}
              variant="plain"
              color={isDestructive ? 'error' : 'accent'}
              onPress={() => onAnswer(index)}
              style={styles.button}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

export function createFakeDialogs(): FakeDialogs {
  const store = createStore<{ queue: OpenDialog[] }>(() => ({ queue: [] }));

  function DialogHost(): ReactNode {
    const dialog = useStore(store, (state) => state.queue[0]);
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    return <ThemeContext value={theme}>{dialog && <DialogCard {...dialog} />}</ThemeContext>;
  }

  return {
    DialogHost,
    showDialog: (request) =>
      new Promise((resolve) => {
        const onAnswer = (actionIndex: number): void => {
          store.setState(({ queue }) => ({ queue: queue.slice(1) }));
          resolve(request.actions[actionIndex]?.value ?? null);
        };
        store.setState(({ queue }) => ({ queue: [...queue, { ...request, onAnswer }] }));
      }),
  };
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000088',
  },
  card: {
    width: 280,
    maxHeight: '85%',
    borderRadius: radius.lg,
    backgroundColor: isDark ? colors.raised : colors.card,
  },
  texts: { gap: spacing.xs, padding: spacing.md },
  button: {
    borderRadius: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.switchTrack,
  },
}));
