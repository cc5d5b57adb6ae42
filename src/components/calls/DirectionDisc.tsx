import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CallDirection } from '../../lib/calls/types';
import { IconDisc } from '../IconDisc';

export function DirectionDisc({ direction }: { direction: CallDirection }): ReactNode {
  if (direction === 'missed') return <IconDisc icon="close" color="error" />;
  return (
    <View style={styles.diagonal}>
      <IconDisc icon={direction === 'outgoing' ? 'arrow-up' : 'arrow-down'} color="calls" />
    </View>
  );
}

// Ionicons has no plain diagonal arrows.
const styles = StyleSheet.create({ diagonal: { transform: [{ rotate: '45deg' }] } });
