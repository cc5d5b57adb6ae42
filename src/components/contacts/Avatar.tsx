import type { ReactNode } from 'react';
import { getInitials } from '../../lib/contacts/names';
import { Disc, type DiscProps } from '../Disc';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

type Props = Pick<DiscProps, 'color' | 'isSolid'> & { name: string; isLarge?: boolean };

/** A person's initials on a disc. It is decorative: the caller draws the name. */
export function Avatar({ name, color = 'accent', isSolid, isLarge }: Props): ReactNode {
  const discProps = { color, isSolid, size: isLarge ? 76 : 40 };
  const initials = getInitials(name);
  if (!initials) return <IconDisc icon="person" {...discProps} />;
  return (
    <Disc {...discProps}>
      <Text
        aria-hidden
        variant={isLarge ? 'title' : 'control'}
        weight="bold"
        color={isSolid ? 'onAccent' : color}
        isFixed
      >
        {initials}
      </Text>
    </Disc>
  );
}
