import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import type { DevScenario } from '../../dev/scenario';
import { answerDialog, openApp, pressButton, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const ANDROID_BACKUP_FILE = {
  name: 'backup.json',
  text: readFileSync('src/db/backup/__tests__/fixtures/backup-1-android.json', 'utf8'),
};

async function openBackup(page: Page, scenario: string | DevScenario) {
  await openApp(page, { path: 'settings', scenario });
  await pressButton(page, 'Back up and restore');
}

test('backup and restore', async ({ page }) => {
  await openBackup(page, 'default');
  await captureScreen(page, 'backup');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Back up now'),
  ]);
  await captureScreen(page, 'backup-made');

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Restore from a file'),
  ]);
  await fileChooser.setFiles(await download.path());
  await page.getByText('In this backup').waitFor();
  await captureScreen(page, 'restore-preview');

  await pressButton(page, 'Restore this backup');
  await captureScreen(page, 'restore-confirmation');

  await answerDialog(page, 'Restore');
  await page.getByText('Backup restored').waitFor();
  await captureScreen(page, 'restore-complete');
});

test('restore of a truncated file', async ({ page }) => {
  const pickedFile = { ...ANDROID_BACKUP_FILE, text: ANDROID_BACKUP_FILE.text.slice(0, 500) };
  await openBackup(page, { pickedFile, todoSourceKind: 'reminders' });
  await captureScreen(page, 'backup-empty');
  await pressButton(page, 'Restore from a file');
  await captureScreen(page, 'restore-refused');
});

test('restore without permissions', async ({ page }) => {
  await openBackup(page, {
    pickedFile: ANDROID_BACKUP_FILE,
    todoSourceKind: 'reminders',
    deniedPermissions: ['calendar', 'reminders'],
  });
  await pressButton(page, 'Restore from a file');
  await captureScreen(page, 'restore-denied');

  await pressButton(page, 'Restore this backup');
  await answerDialog(page, 'Restore');
  await page.getByText('Partly restored').waitFor();
  await captureScreen(page, 'restore-partial');
});
