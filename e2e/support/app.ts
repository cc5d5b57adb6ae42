import { test as base, expect, type Page } from '@playwright/test';
import type { DevScenario } from '../../dev/scenario';

/** A Friday in ISO week 1. */
const DEFAULT_NOW = '2027-01-08T10:40:00Z';

type OpenOptions = {
  /** A deep link path, such as `day/2027-01-08`. */
  path?: string;
  /** A scenario name, or a scenario that starts from empty storage. */
  scenario?: string | DevScenario;
  now?: string;
};

/** Fails a test in which the page throws. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export async function openApp(page: Page, options: OpenOptions = {}) {
  const { path = '', scenario = 'default', now = DEFAULT_NOW } = options;
  await page.clock.setSystemTime(now);
  if (typeof scenario === 'string') {
    await page.goto(`/${path}?scenario=${scenario}`);
  } else {
    await page.addInitScript((devScenario) => Object.assign(globalThis, { devScenario }), scenario);
    await page.goto(`/${path}`);
  }
  await page.getByRole('heading').first().waitFor();
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function answerDialog(page: Page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}
