import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  /** Follows the title in a lighter weight, such as the year after a month. */
  titleSuffix?: string;
  subtitle?: string;
  /** Makes the title a button. */
  titleAction?: { hint: string; onPress: () => void };
  onBack?: () => void;
  /** Puts the subtitle beside a smaller title, for a low window. */
  isCompact?: boolean;
  /** The controls at the right. */
  children?: ReactNode;
};

/** The large header of a tab or calendar view. Other screens use the native stack header. */
export function ScreenHeader({
  title,
  titleSuffix,
  subtitle,
  titleAction,
  onBack,
  isCompact,
  children,
}: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const titleVariant = isCompact ? 'heading' : 'title';
  const TitleContainer = titleAction ? Touchable : View;
  return (
    <View style={[styles.header, !isCompact && styles.regularHeader, { marginTop: top }]}>
      {onBack && (
        <View style={styles.backButton}>
          <IconButton icon="chevron-back" label="Back" size={26} onPress={onBack} />
        </View>
      )}
      <TitleContainer
        accessibilityHint={titleAction?.hint}
        onPress={titleAction?.onPress}
        style={[styles.titles, isCompact && styles.compactTitles]}
      >
        <Text role="heading" variant={titleVariant} numberOfLines={1} adjustsFontSizeToFit isFixed>
          {title}
          {titleSuffix ? (
            <Text variant={titleVariant} color="secondary" weight="regular" isFixed>
              {` ${titleSuffix}`}
            </Text>
          ) : null}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="secondary" numberOfLines={1} isFixed>
            {subtitle}
          </Text>
        ) : null}
      </TitleContainer>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  regularHeader: { minHeight: 64 },
  backButton: { marginLeft: -sizes.rowGap, marginRight: -spacing.sm },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  compactTitles: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
  },
});
