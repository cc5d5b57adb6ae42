import type { Page } from '@playwright/test';
import { createCallsSample } from '../../dev/sampleData/calls';
import { createContactsSample } from '../../dev/sampleData/contacts';
import type { DevScenario } from '../../dev/scenario';
import { answerDialog, openApp, pressButton, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const SAMPLE_OPTIONS = { today: '2027-01-08', variant: 'typical' } as const;
const SAMPLE = { ...createContactsSample(SAMPLE_OPTIONS), ...createCallsSample(SAMPLE_OPTIONS) };

const STATES: [path: string, state: string, scenario: string | DevScenario][] = [
  ['birthdays', 'locked', 'free'],
  ['birthdays', 'not-asked', { undeterminedPermissions: ['contacts'] }],
  ['birthdays', 'denied', 'denied'],
  ['birthdays', 'empty', 'empty'],
  ['birthdays', 'error', { isContactsReadFailing: true }],
  ['birthdays', 'limited', { ...SAMPLE, sharedContactIds: ['contact-elodie', 'contact-marco'] }],
  ['birthdays', 'notifications-off', { ...SAMPLE, deniedPermissions: ['notifications'] }],
  ['birthdays', 'long-text', 'long-text'],
  ['calls', 'locked', 'free'],
  ['calls', 'empty', 'empty'],
  ['calls', 'error', { failingSqlPattern: 'from "calls"' }],
];

async function openFirstCall(page: Page) {
  await page.getByTestId('call-list').getByRole('button').first().click();
  await page.getByRole('heading', { name: 'Edit call' }).waitFor();
}

for (const [path, state, scenario] of STATES) {
  test(`${path} ${state}`, async ({ page }) => {
    await openApp(page, { path, scenario });
    await captureScreen(page, `${path}-${state}`);
  });
}

test('birthdays list', async ({ page }) => {
  await openApp(page, { path: 'birthdays' });
  await captureScreen(page, 'birthdays');
  await pressButton(page, 'Search birthdays');
  await page.getByRole('searchbox').fill('ma');
  await captureScreen(page, 'birthdays-search');
  await page.getByRole('searchbox').fill('nobody');
  await captureScreen(page, 'birthdays-no-results');
  await pressButton(page, 'Reminders');
  await captureScreen(page, 'birthdays-reminders');
});

for (const scenario of ['default', 'long-text', 'denied']) {
  test(`call and contact ${scenario}`, async ({ page }) => {
    await openApp(page, { path: 'calls', scenario });
    await captureScreen(page, `calls-${scenario}`);
    await openFirstCall(page);
    await captureScreen(page, `call-editor-${scenario}`);
    await pressButton(page, 'View contact');
    await captureScreen(page, `contact-${scenario}`);
  });
}

test('contact without records', async ({ page }) => {
  await openApp(page, { path: 'birthdays', scenario: { contacts: SAMPLE.contacts } });
  await pressButton(page, /^Priya Raman, /);
  await captureScreen(page, 'contact-empty');
});

test('contact after failed reads', async ({ page }) => {
  const scenario = { ...SAMPLE, isContactsReadFailing: true, failingSqlPattern: 'from "todos"' };
  await openApp(page, { path: 'calls', scenario });
  await openFirstCall(page);
  await pressButton(page, 'View contact');
  await captureScreen(page, 'contact-error');
});

test('new call', async ({ page }) => {
  await openApp(page, { path: 'calls' });
  await page.getByRole('searchbox').fill('plumber');
  await captureScreen(page, 'calls-no-results');
  await pressButton(page, 'Add call');
  await page.getByLabel('Number', { exact: true }).fill('111');
  await page.getByLabel('Duration').fill('ten');
  await pressButton(page, 'Save');
  await captureScreen(page, 'call-editor-errors');
});

test('call draft', async ({ page }) => {
  await openApp(page, { path: 'birthdays' });
  await pressButton(page, 'Call Maya Lindqvist');
  await page.getByRole('alertdialog').waitFor();
  await page.clock.fastForward('12:00');
  await answerDialog(page, 'Back to Sennight');
  await captureScreen(page, 'call-draft');
});
