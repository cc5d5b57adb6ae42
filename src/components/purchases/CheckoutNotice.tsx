import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, View, type ViewStyle } from 'react-native';
import type { Checkout } from '../../hooks/checkout';
import { usePendingProductIds } from '../../hooks/entitlements';
import type { ProductId } from '../../lib/purchases/products';
import { Notice } from '../Notice';
import { PRODUCT_DESCRIPTIONS } from './productDescriptions';

type NoticeProps = ComponentProps<typeof Notice>;

type Props = {
  checkout: Checkout;
  /** The products on offer. */
  productIds: readonly ProductId[];
  style?: StyleProp<ViewStyle>;
};

/** "Standard, Birthdays and Call log". */
function formatProductNames(productIds: ProductId[]): string {
  const names = productIds.map((id) => PRODUCT_DESCRIPTIONS[id].name);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

function createUnavailableNotice(onRetry: () => void): NoticeProps {
  return {
    icon: 'cloud-offline',
    color: 'error',
    message: 'Store unavailable, try later',
    action: { label: 'Try again', onPress: onRetry },
  };
}

function getAttemptNotice({ lastAttempt, sendRequest }: Checkout): NoticeProps | null {
  if (lastAttempt?.status === 'failed') {
    return createUnavailableNotice(() => sendRequest(lastAttempt.request));
  }
  if (lastAttempt?.status !== 'completed') return null;

  const { ownedIds, isComplete } = lastAttempt.ownership;
  if (ownedIds.length > 0) {
    const names = formatProductNames(ownedIds);
    const message =
      lastAttempt.request.type === 'restore'
        ? `Restored ${names}.`
        : `${names} is yours. Thank you!`;
    return { icon: 'checkmark-circle', color: 'success', message };
  }
  if (!isComplete) return null;
  return { icon: 'information-circle', message: 'Nothing to restore on this store account.' };
}

function getPriceNotice(checkout: Checkout, productIds: readonly ProductId[]): NoticeProps | null {
  if (checkout.isLoading || productIds.some(checkout.getPrice)) return null;
  return createUnavailableNotice(checkout.reloadPrices);
}

function getPendingNotice(pendingIds: ProductId[]): NoticeProps | null {
  if (pendingIds.length === 0) return null;
  const names = formatProductNames(pendingIds);
  const message = `Waiting for approval. ${names} will unlock as soon as the store confirms.`;
  return { icon: 'time', color: 'warning', message };
}

/** Reports the last request's outcome, or else missing prices, or else pending purchases. */
export function CheckoutNotice({ checkout, productIds, style }: Props): ReactNode {
  const pendingIds = usePendingProductIds().filter((id) => productIds.includes(id));
  const notice =
    getAttemptNotice(checkout) ??
    getPriceNotice(checkout, productIds) ??
    getPendingNotice(pendingIds);
  const message = notice?.message;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!notice) return null;
  return (
    <View style={style}>
      <Notice {...notice} />
    </View>
  );
}
