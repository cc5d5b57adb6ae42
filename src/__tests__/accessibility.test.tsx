import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { NAMED_SCENARIOS } from '../../dev/namedScenarios';
import { listControls } from '../../test/accessibility';
import { enterText, flushUpdates } from '../../test/actions';
import { renderApp } from '../../test/renderApp';
import { Icon } from '../components/Icon';

const TODAY = '2027-01-08';
const EVENT = /^Design review/;
const VEHICLE = /^Golf Estate/;

/** Each screen is reached by its deep link and then by pressing the named buttons. */
const SCREENS: [title: string, link: string, buttonNames: (string | RegExp)[]][] = [
  ['Week', 'week', []],
  ['the date sheet', 'week', [/January 2027/]],
  ['Event detail', 'week', [EVENT]],
  ['the event editor', 'week', [EVENT, 'Edit']],
  ['Day', 'day', []],
  ['Month', 'month', []],
  ['Year', 'year', []],
  ['Map', 'map', []],
  ['Calendars', 'calendars', []],
  ['Birthdays', 'birthdays', []],
  ['Contact', 'birthdays', [/^Maya Lindqvist/]],
  ['To-dos', 'todos', []],
  ['the to-do editor', 'todos', [/^Send revised quote/]],
  ['Calls', 'calls', []],
  ['the call editor', 'calls', [/^Maya Lindqvist/]],
  ['Vehicles', 'vehicles', []],
  ['Vehicle detail', 'vehicles', [VEHICLE]],
  ['the vehicle editor', 'vehicles', [VEHICLE, 'Edit']],
  ['the trip editor', 'vehicles', ['Add trip to Golf Estate']],
  ['the refuel editor', 'vehicles', ['Add refuel to Golf Estate']],
  ['the cost editor', 'vehicles', [VEHICLE, 'Costs', 'Add cost']],
  ['Mileage report', 'vehicles', [VEHICLE, 'Share', /^Mileage report/]],
  ['More', 'more', []],
  ['Settings', 'settings', []],
  ['an option sheet', 'settings', [/^Week starts on/]],
  ['Currency', 'settings', [/^Currency/]],
  ['Backup', 'settings', [/^Back up and restore/]],
  ['Export', 'settings', ['Export as CSV']],
  ['Import', 'settings', ['Import from a fuel app']],
];

function renderSampleData(link: string, options = {}) {
  return renderApp({ ...NAMED_SCENARIOS.default(TODAY), now: `${TODAY}T10:40`, link, ...options });
}

async function pressFirstButton(name: string | RegExp) {
  const [button] = await screen.findAllByRole(/^(button|tab)$/, { name });
  await flushUpdates(() => fireEvent.press(button));
}

function expectAccessibleControls() {
  const controls = listControls();
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, name, isFocusable }) => !(role && name && isFocusable))).toEqual(
    [],
  );
}

describe('every control has a role and a name, and can be focused', () => {
  it.each(SCREENS)('on %s', async (_title, link, buttonNames) => {
    await renderSampleData(link);
    for (const name of buttonNames) await pressFirstButton(name);

    expectAccessibleControls();
  });

  it.each([
    ['the landscape Week', 'week', { orientation: 'landscape' }],
    ['Store', 'store', { ownedProductIds: [] }],
    ['the upgrade sheet', 'todos', { ownedProductIds: [] }],
  ])('on %s', async (_title, link, options) => {
    await renderSampleData(link, options);

    expectAccessibleControls();
  });

  it('on Search', async () => {
    await renderSampleData('search');
    await enterText(/^Search/, 'design');
    await screen.findAllByRole('button', { name: EVENT });

    expectAccessibleControls();
  });
});

it('detects an unlabelled icon button inside an accessible view', async () => {
  render(
    <View accessible>
      <Pressable>
        <Icon name="close" />
      </Pressable>
    </View>,
  );
  await flushUpdates();

  expect(listControls()).toEqual([{ role: undefined, name: '', isFocusable: false }]);
});
