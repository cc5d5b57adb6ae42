import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Separator } from '../../components/Separator';
import type { LogEntry } from '../../lib/dayLog/logEntries';
import { LogRow } from './LogRow';

type Props = { entries: readonly LogEntry[]; maxHeight?: number };

/** The rows scroll once they exceed `maxHeight` or the parent's height. */
export function LogCard({ entries, maxHeight }: Props): ReactNode {
  return (
    <Card testID="day-log" style={[styles.card, { maxHeight }]}>
      <ScrollView alwaysBounceVertical={false} scrollsToTop={false} persistentScrollbar>
        {entries.map((entry, index) => (
          <Fragment key={`${entry.kind}:${entry.id}`}>
            {index > 0 && <Separator />}
            <LogRow entry={entry} />
          </Fragment>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1, padding: 0, overflow: 'hidden' } });
