import type { ReactNode } from 'react';
import { Disc, type DiscProps } from './Disc';
import { Icon, type IconName } from './Icon';

type Props = DiscProps & { icon: IconName };

export function IconDisc({ icon, color = 'accent', size = 40, isSolid }: Props): ReactNode {
  return (
    <Disc color={color} size={size} isSolid={isSolid}>
      <Icon name={icon} size={size / 2} color={isSolid ? 'onAccent' : color} />
    </Disc>
  );
}
