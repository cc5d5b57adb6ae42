import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useLinks } from '../../../hooks/links';
import { splitTextAtLinks } from '../../../lib/events/links';
import { sizes } from '../../../theme';

export function EventNotes({ notes }: { notes: string }): ReactNode {
  const { openUrl } = useLinks();
  return (
    <RowGroup label="Notes">
      <Text selectable style={styles.notes}>
        {splitTextAtLinks(notes).map(({ text, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              color="accent"
              onPress={() => openUrl(url)}
              style={styles.link}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: sizes.rowInset, paddingVertical: sizes.rowGap },
  link: { textDecorationLine: 'underline' },
});
