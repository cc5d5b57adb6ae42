// User actions for screen tests. Each resolves once the updates that it caused have rendered.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';

/** A render can start a query whose result starts another: permission, then calendars, then events. */
const MAX_QUERY_DEPTH = 6;

/** Runs `action`, then lets the promises that it started settle and their results render. */
export async function flushUpdates(action?: () => unknown) {
  await act(async () => void action?.());
  for (let depth = 0; depth < MAX_QUERY_DEPTH; depth += 1) await act(() => setImmediate());
}

export async function pressByRole(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await flushUpdates(() => fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** Presses a tab of the tab bar, whose role differs between iOS and Android. */
export async function openTab(label: 'Week' | 'Birthdays' | 'To-dos' | 'Logs' | 'More') {
  const tab = (await screen.findAllByLabelText(label)).at(-1);
  await flushUpdates(() => fireEvent.press(tab));
}

export async function enterText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await flushUpdates(() => fireEvent.changeText(input, text));
}

/** `dateTime` is a local ISO date-time. The picker takes its date or its time, by mode. */
export async function pickDateTime(label: string, dateTime: string) {
  const picker = await screen.findByLabelText(label);
  await flushUpdates(() => fireEvent(picker, 'valueChange', new Date(dateTime)));
}

/** Opens the `SelectRow` labelled `rowLabel` and chooses an option in its sheet. */
export async function selectOption(rowLabel: string, optionLabel: string | RegExp) {
  await pressButton(new RegExp(`^${rowLabel}(,|$)`));
  await pressByRole('radio', optionLabel);
}

export async function answerDialog(label: string | RegExp) {
  const button = within(await screen.findByTestId('dialog')).getByRole('button', { name: label });
  await flushUpdates(() => fireEvent.press(button));
}
