import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { type PendingCall, recordReturn } from '../lib/calls/pendingCall';
import { buildCallUrl, buildMessageUrl } from '../lib/calls/phoneUrls';
import type { ContactReference } from '../lib/contacts/types';
import { useServices } from '../services/services';
import { useStores } from '../store/stores';
import { useIsOwned } from './entitlements';
import { useOnForeground } from './lifecycle';
import { useLinks } from './links';
import { useChoosePhoneNumber, usePhoneNumbers } from './phoneNumbers';
import { useShowSnackbar } from './snackbar';

type CallRequest = {
  contact: ContactReference;
  /** Defaults to a number of `contact` from the phone's contacts or the call log. */
  number?: string;
  /** The to-do that the call is made for. */
  todoId?: string;
};

/** A failed write must not prevent a call. The draft then lasts only while the app runs. */
function useSavePendingCall(): (pendingCall: PendingCall | null) => Promise<void> {
  const { localState } = useStores();
  return useCallback(
    (pendingCall) => localState.saveState({ pendingCall }).catch(console.warn),
    [localState],
  );
}

/** Whether `useStartCall` can dial `contact` without being given a number. It never prompts. */
export function useHasPhoneNumber(contact: ContactReference | null): boolean {
  return usePhoneNumbers(contact).length > 0;
}

/** Returns a function that dials. With the call log add-on, it stores a pending call first. */
export function useStartCall(): (request: CallRequest) => void {
  const { clock, generateId, links } = useServices();
  const ownsCallLog = useIsOwned('callLog');
  const choosePhoneNumber = useChoosePhoneNumber();
  const savePendingCall = useSavePendingCall();
  const showSnackbar = useShowSnackbar();

  async function startCall({ contact, number: givenNumber, todoId }: CallRequest): Promise<void> {
    const number = givenNumber ?? (await choosePhoneNumber(contact));
    if (!number) return;
    if (ownsCallLog) {
      const timing = { startedAt: clock.getNow(), returnedAt: null };
      await savePendingCall({ ...contact, ...timing, id: generateId(), number, todoId });
    }
    try {
      await links.openUrl(buildCallUrl(number));
    } catch {
      // iOS also rejects if the user cancels its "Call?" prompt, which needs no error dialog.
      await savePendingCall(null);
      showSnackbar({ text: 'The call didn’t start.' });
    }
  }

  return (request) => void startCall(request);
}

/** Returns a function that opens a new text message to a contact. */
export function useStartMessage(): (contact: ContactReference) => void {
  const choosePhoneNumber = useChoosePhoneNumber();
  const { openUrl } = useLinks();

  async function startMessage(contact: ContactReference): Promise<void> {
    const number = await choosePhoneNumber(contact);
    if (number) openUrl(buildMessageUrl(number));
  }

  return (contact) => void startMessage(contact);
}

type FinishedCall = { call: PendingCall | null; clearCall: () => void };

/** Returns the pending call once the user is back, whether the app resumed or launched again. */
export function useFinishedCall(): FinishedCall {
  const { clock } = useServices();
  const { localState } = useStores();
  const ownsCallLog = useIsOwned('callLog');
  const call = useStore(localState, (state) => state.pendingCall);
  const savePendingCall = useSavePendingCall();

  const handleReturn = useCallback(() => {
    const { pendingCall } = localState.getState();
    if (pendingCall) void savePendingCall(recordReturn(pendingCall, clock.getNow()));
  }, [clock, localState, savePendingCall]);

  useEffect(handleReturn, [handleReturn]);
  useOnForeground(handleReturn);

  return {
    call: ownsCallLog && call?.returnedAt ? call : null,
    clearCall: () => void savePendingCall(null),
  };
}
