import { expect } from '@playwright/test';
import { createRange } from '../src/lib/collections';
import { buildCall } from '../test/builders/calls';
import { answerDialog, openApp, pressButton, test } from './support/app';
import { performTouchDrag } from './support/touch';

const JONAS = {
  id: 'jonas',
  displayName: 'Jonas Weber',
  phoneNumber: '020 7946 0528',
  birthday: { month: 1, day: 8, year: 1986 },
};
const JONAS_CALL = buildCall({
  contactId: 'jonas',
  at: '2027-01-07T08:12Z',
  durationMin: 5,
  notes: 'Wants oak',
});

test('a call is offered as a draft after the app was closed during it', async ({ page }) => {
  await openApp(page, { path: 'birthdays', scenario: { contacts: [JONAS] } });
  await pressButton(page, 'Call Jonas Weber');
  await expect(page.getByText('tel:02079460528')).toBeVisible();

  await page.clock.fastForward('12:00');
  await page.reload();
  await pressButton(page, 'Save call');
  await page.getByRole('tab', { name: 'Logs' }).click();

  // The clock also runs during the reload.
  await expect(page.getByLabel(/^Jonas Weber, Outgoing call, 1[2-4] min/)).toBeVisible();
});

test('the contact page gathers a person’s birthday, to-dos and calls', async ({ page }) => {
  await openApp(page, { path: 'calls', scenario: { contacts: [JONAS], calls: [JONAS_CALL] } });
  await pressButton(page, /^Jonas Weber/);
  await pressButton(page, 'Call-back to-do');

  await pressButton(page, 'View contact');

  await expect(page.getByText('Turns 41 today')).toBeInViewport();
  await expect(page.getByText('Call back Jonas Weber', { exact: true })).toBeInViewport();
  await expect(page.getByText('1 call · 5 min')).toBeInViewport();
});

test('a call that a swipe deletes is still deleted after a reload', async ({ page }) => {
  await openApp(page, { path: 'calls', scenario: { calls: [JONAS_CALL] } });
  const { y } = await page.getByText('Wants oak').boundingBox();

  await performTouchDrag(page, { x: 300, y }, { x: 120, y });
  await page.getByText('Delete', { exact: true }).click();
  await answerDialog(page, 'Delete');
  await expect(page.getByText('No calls yet')).toBeVisible();
  await page.reload();

  await expect(page.getByText('No calls yet')).toBeVisible();
});

test('scrolling loads the call log down to its oldest call', async ({ page }) => {
  const oldestCall = buildCall({ name: 'Astrid Holm', at: '2025-01-01T12:00Z' });
  const calls = [oldestCall, ...createRange(0, 120).map(() => buildCall())];
  await openApp(page, { path: 'calls', scenario: { calls } });
  await page.getByTestId('call-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Astrid Holm')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
