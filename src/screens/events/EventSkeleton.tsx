import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ContentColumn } from '../../components/ContentColumn';
import { Skeleton } from '../../components/states/Skeleton';
import { createThemedStyles, radius } from '../../theme';

const SHAPE_SIZES = [
  { width: '20%', height: 14 },
  { width: '65%', height: 26 },
  { width: '50%', height: 16 },
  { width: '100%', height: 150 },
  { width: '100%', height: 94 },
] as const;

export function EventSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <ContentColumn>
        {SHAPE_SIZES.map((size, index) => (
          <View key={index} style={[styles.shape, size]} />
        ))}
      </ContentColumn>
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shape: { borderRadius: radius.lg, backgroundColor: colors.outline },
}));
