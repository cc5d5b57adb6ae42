import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import { useFormatters, useRegion } from '../../hooks/locale';
import { describeCall, describeDuration } from '../../lib/calls/descriptions';
import { formatPhoneNumber } from '../../lib/calls/phoneNumbers';
import type { CallEntry } from '../../lib/calls/types';
import { useRecordEditors } from '../contacts/useRecordEditors';
import { ListRow } from '../ListRow';
import { DirectionDisc } from './DirectionDisc';

type Props = AccessibilityProps & { call: CallEntry };

/** A call in a list of one day. Pressing it opens its editor. */
export function CallRow({ call, ...accessibilityProps }: Props): ReactNode {
  const { openCallEditor } = useRecordEditors();
  const { regionCode } = useRegion();
  const time = useFormatters().formatTime(call.at);
  const subtitle =
    call.notes?.split('\n', 1)[0] ?? (call.number && formatPhoneNumber(call.number, regionCode));
  return (
    <ListRow
      aria-label={[call.name, describeCall(call), time, subtitle].filter(Boolean).join(', ')}
      title={call.name}
      subtitle={subtitle !== call.name && subtitle}
      value={time}
      valueCaption={describeDuration(call)}
      leading={<DirectionDisc direction={call.direction} />}
      onPress={() => openCallEditor(call.id)}
      {...accessibilityProps}
    />
  );
}
