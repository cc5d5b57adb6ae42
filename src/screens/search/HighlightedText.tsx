import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { getTintColors } from '../../lib/color';
import type { HighlightSegment } from '../../lib/search/highlights';
import { createThemedStyles, fontWeights } from '../../theme';

/** Must be inside a `Text`, whose font it inherits. */
export function HighlightedText({ segments }: { segments: HighlightSegment[] }): ReactNode {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} testID="search-match" style={styles.match}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const { fill, text } = getTintColors(colors.accent, colors.card);
  return { match: { backgroundColor: fill, color: text, fontWeight: fontWeights.semibold } };
});
