import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { FormRow } from '../../components/form/FormRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, opacity, radius, sizes, spacing } from '../../theme';

const CELL_PADDING = 3;

type Props = {
  label: string;
  /** The explanation above the grid. */
  note: string;
  columnCount: number;
  options: number[];
  /** An option that takes a whole row of the grid. */
  fullWidthOption?: number;
  isOptionDisabled?: (option: number) => boolean;
  formatValue: (value: number) => string;
  /** Formats an option inside the grid, if `formatValue` is too long for a cell. */
  formatCell?: (option: number) => string;
  value: number;
  onChange: (value: number) => void;
};

/** A row that opens a sheet with a grid of numbers, which shows all of them without scrolling. */
export function NumberSelectRow({
  label,
  note,
  columnCount,
  options,
  fullWidthOption,
  isOptionDisabled,
  formatValue,
  formatCell = formatValue,
  value,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  // Rounded down, because a row that exceeds 100% by a floating-point error wraps its last cell.
  const cellWidthPercent = Math.floor(1000 / columnCount) / 10;

  function renderOption(option: number): ReactNode {
    const isSelected = option === value;
    const isFullWidth = option === fullWidthOption;
    const isDisabled = isOptionDisabled?.(option);
    return (
      <Touchable
        key={option}
        role="radio"
        aria-label={formatValue(option)}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => {
          setIsOpen(false);
          onChange(option);
        }}
        style={[styles.target, { width: isFullWidth ? '100%' : `${cellWidthPercent}%` }]}
      >
        <View style={[styles.cell, isSelected && styles.selected, isDisabled && styles.disabled]}>
          <Text variant="rowTitle" color={isSelected ? 'onAccent' : 'text'} isTabular isFixed>
            {isFullWidth ? formatValue(option) : formatCell(option)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <FormRow
        label={label}
        value={formatValue(value)}
        chevron="expand"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text variant="secondary" color="secondary">
          {note}
        </Text>
        <View role="radiogroup" aria-label={label} style={styles.grid}>
          {options.map(renderOption)}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.md,
    marginHorizontal: -CELL_PADDING,
  },
  target: { padding: CELL_PADDING },
  cell: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: opacity.disabled, backgroundColor: colors.card },
}));
