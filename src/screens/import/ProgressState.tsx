import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { createThemedStyles, radius, spacing } from '../../theme';

const ACTIVITIES = {
  reading: { icon: 'document-text', title: 'Reading your file', message: 'Nothing is added yet.' },
  saving: { icon: 'download', title: 'Importing', message: 'Adding the records to your car log.' },
} as const;

type Props = { activity: keyof typeof ACTIVITIES; percentage: number };

export function ProgressState({ activity, percentage }: Props): ReactNode {
  const styles = useStyles();
  return (
    <EmptyState color="car" {...ACTIVITIES[activity]}>
      <View
        accessible
        role="progressbar"
        aria-label={ACTIVITIES[activity].title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <Text aria-hidden variant="secondary" color="secondary" isTabular>
        {percentage}%
      </Text>
    </EmptyState>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 240,
    height: spacing.sm,
    marginTop: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.raised,
  },
  fill: { height: '100%', borderRadius: radius.full, backgroundColor: colors.car },
}));
