import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../hooks/clock';
import { useHasPhoneNumber, useStartCall, useStartMessage } from '../../hooks/dialing';
import { describeBirthday, describeCountdown } from '../../lib/birthdays/descriptions';
import type { BirthdayOccurrence } from '../../lib/birthdays/occurrences';
import { applyOpacity, blendColors } from '../../lib/color';
import { toContactReference } from '../../lib/contacts/references';
import { countDaysBetween } from '../../lib/dates/calendarDate';
import type { RootNavigation } from '../../navigation/types';
import { createThemedStyles, sizes, spacing } from '../../theme';

export function BirthdayCard({ birthday }: { birthday: BirthdayOccurrence }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const contact = toContactReference(birthday.person);
  const hasPhoneNumber = useHasPhoneNumber(contact);
  const startCall = useStartCall();
  const startMessage = useStartMessage();
  const actions = [
    { label: 'Call', icon: 'call', onPress: () => startCall({ contact }) },
    { label: 'Message', icon: 'chatbubble', onPress: () => startMessage(contact) },
  ] as const;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Contact', { contact })} style={styles.summary}>
        <IconDisc icon="gift" color="birthdays" size={52} isSolid />
        <View style={styles.texts}>
          <Text variant="groupLabel" color="birthdays">
            {describeCountdown(countDaysBetween(today, birthday.date))}
          </Text>
          <Text variant="subtitle">{describeBirthday(birthday)}</Text>
        </View>
      </Touchable>
      {hasPhoneNumber && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              accessibilityLabel={`${action.label} ${contact.name}`}
              variant="tinted"
              color="birthdays"
              style={styles.action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    gap: sizes.rowInset,
    borderColor: applyOpacity(colors.birthdays, 0.4),
    backgroundColor: isDark
      ? blendColors(colors.birthdays, colors.screen, 0.11)
      : blendColors(colors.birthdays, colors.card, 0.06),
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: sizes.rowInset },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
}));
