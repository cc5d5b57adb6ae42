import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { GroupLabel } from '../../components/GroupLabel';
import { Notice } from '../../components/Notice';
import { SkeletonList } from '../../components/states/SkeletonList';
import { Text } from '../../components/Text';

type Props = {
  label: string;
  query: { status: 'pending' | 'error' | 'success'; refetch: () => unknown };
  emptyText: string;
};

/** A section that has no rows: `query` is loading, has failed or has found nothing. */
export function SectionPlaceholder({ label, query, emptyText }: Props): ReactNode {
  return (
    <View>
      <GroupLabel>{label}</GroupLabel>
      {query.status === 'pending' && <SkeletonList rowCount={1} />}
      {query.status === 'error' && (
        <Notice
          icon="alert-circle"
          color="error"
          message={`Couldn’t load your ${label.toLowerCase()}.`}
          action={{ label: 'Try again', onPress: query.refetch }}
        />
      )}
      {query.status === 'success' && (
        <Card>
          <Text color="secondary">{emptyText}</Text>
        </Card>
      )}
    </View>
  );
}
