import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, flushUpdates, pressButton, pressByRole } from '../../../../test/actions';
import { buildVehicle } from '../../../../test/builders/vehicles';
import { renderApp } from '../../../../test/renderApp';

type Options = Parameters<typeof renderApp>[0];

/** Opens the vehicle list. By default it has one vehicle, named Golf. */
export function openVehicles(options: Options = {}) {
  return renderApp({ link: 'vehicles', vehicles: [buildVehicle()], ...options });
}

export async function openVehicleDetail(options: Options = {}, tabName?: 'Refuels' | 'Costs') {
  const app = await openVehicles(options);
  await pressButton(/^Golf/);
  if (tabName) await pressByRole('tab', tabName);
  return app;
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
}

export async function saveFields(textsByLabel: Record<string, string>) {
  await fillFields(textsByLabel);
  await pressButton('Save');
}

export function getFieldTexts(...labels: string[]) {
  return labels.map((label) => screen.getByLabelText(label).props.value);
}

export function setSwitch(label: string, value: boolean) {
  return flushUpdates(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}
