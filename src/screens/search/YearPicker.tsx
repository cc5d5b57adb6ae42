import { type ReactNode, useState } from 'react';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createRange } from '../../lib/collections';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';

const EARLIER_YEAR_COUNT = 5;
const LATER_YEAR_COUNT = 2;

type Props = { year: number; onChange: (year: number) => void };

/** Offers the years around `year`, so that repeated choices reach any year. */
export function YearPicker({ year, onChange }: Props): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  // Set on opening, so that the options do not move while the sheet closes.
  const [anchorYear, setAnchorYear] = useState(year);
  const options = createRange(anchorYear - EARLIER_YEAR_COUNT, anchorYear + LATER_YEAR_COUNT + 1)
    .reverse()
    .map((value) => ({ value, label: String(value) }));

  function openSheet(): void {
    setAnchorYear(year);
    setIsOpen(true);
  }

  return (
    <>
      <Touchable aria-label={`Year, ${year}`} onPress={openSheet} style={styles.button}>
        <Text variant="rowTitle" color="accent" isTabular>
          {year}
        </Text>
        <Icon name="chevron-expand" size={16} color="accent" />
      </Touchable>
      <OptionSheet
        title="Year to search"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={year}
        onSelect={onChange}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: sizes.rowGap,
    paddingRight: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
}));
