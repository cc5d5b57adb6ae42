import { type ReactNode, useState } from 'react';
import { Sheet } from '../../components/Sheet';
import { useFinishedCall } from '../../hooks/dialing';
import { CallDraftPrompt } from './CallDraftPrompt';

/** Offers to log the call that the app dialled. It is mounted once, above the navigator. */
export function CallDraftSheet(): ReactNode {
  const { call, clearCall } = useFinishedCall();
  // The call is cleared only after the sheet has closed, so its content stays during the animation.
  const [closingCallId, setClosingCallId] = useState<string | null>(null);
  if (!call) return null;
  return (
    <Sheet
      key={call.id}
      isOpen={closingCallId !== call.id}
      onClose={clearCall}
      title="Log this call?"
    >
      <CallDraftPrompt call={call} onDone={() => setClosingCallId(call.id)} />
    </Sheet>
  );
}
