import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { type Instant, toCalendarDate } from '../../lib/dates/calendarDate';
import { type ColorName, sizes } from '../../theme';

type Props = {
  icon: IconName;
  color: ColorName;
  title: string;
  /** When the backup was made. */
  createdAt: Instant | null;
  children?: ReactNode;
};

export function StatusCard({ icon, color, title, createdAt, children }: Props): ReactNode {
  const today = useToday();
  const { formatRelativeDate, formatTime } = useFormatters();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconDisc icon={icon} color={color} size={48} />
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          {createdAt !== null && (
            <Text color="secondary">
              {`${formatRelativeDate(toCalendarDate(createdAt), today)} at ${formatTime(createdAt)}`}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: sizes.rowGap },
  header: { flexDirection: 'row', alignItems: 'center', gap: sizes.rowGap },
  texts: { flex: 1 },
});
