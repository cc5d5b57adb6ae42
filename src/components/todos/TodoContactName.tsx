import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Inline content for a `Text`. */
export function TodoContactName({ name }: { name: string }): ReactNode {
  return (
    <>
      <Icon name="person" size={11} color="secondary" />
      &nbsp;
      <Text variant="secondary" color="secondary">
        {name}
      </Text>
    </>
  );
}
