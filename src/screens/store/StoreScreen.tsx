import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ContentColumn } from '../../components/ContentColumn';
import { CheckoutNotice } from '../../components/purchases/CheckoutNotice';
import { RestoreButton } from '../../components/purchases/RestoreButton';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCheckout } from '../../hooks/checkout';
import { PRODUCT_IDS } from '../../lib/purchases/products';
import { spacing } from '../../theme';
import { AddOnRow } from './AddOnRow';
import { StandardCard } from './StandardCard';

const ADD_ON_IDS = PRODUCT_IDS.filter((id) => id !== 'standard');

export function StoreScreen(): ReactNode {
  const checkout = useCheckout();
  return (
    <Screen>
      {/* Outside the scroll view, so that the outcome of Restore is visible on a small phone. */}
      <CheckoutNotice checkout={checkout} productIds={PRODUCT_IDS} style={styles.notice} />
      <ScrollView>
        <ContentColumn>
          <StandardCard checkout={checkout} />
          <RowGroup label="Add-ons" footer="Each add-on works with or without Standard.">
            {ADD_ON_IDS.map((id) => (
              <AddOnRow key={id} checkout={checkout} productId={id} />
            ))}
          </RowGroup>
          <View>
            <RestoreButton checkout={checkout} />
            <Text variant="secondary" color="secondary" isCentered>
              No subscription and no account.
            </Text>
          </View>
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
