import type { ReactNode } from 'react';
import type { Checkout } from '../../hooks/checkout';
import type { ColorName } from '../../theme';
import { Button } from '../Button';

type Props = { checkout: Checkout; color?: ColorName };

export function RestoreButton({ checkout, color }: Props): ReactNode {
  return (
    <Button
      label="Restore purchases"
      variant="plain"
      color={color}
      isBusy={checkout.isRestoring}
      isDisabled={checkout.buyingProductId !== null}
      onPress={() => checkout.sendRequest({ type: 'restore' })}
    />
  );
}
