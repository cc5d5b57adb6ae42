import { pressButton } from '../../../../test/actions';
import { buildBackup } from '../../../../test/builders/backup';
import { buildCall } from '../../../../test/builders/calls';
import { renderApp } from '../../../../test/renderApp';
import { serializeBackup } from '../../../lib/backup/format';

export const STORED_CALLS = [buildCall({ name: 'Astrid Holm' })];

export function buildFile(records = {}, overrides = {}) {
  return { name: 'backup.json', text: serializeBackup(buildBackup(records, overrides)) };
}

export async function openBackup(options = {}) {
  const app = await renderApp({ link: 'settings', calls: STORED_CALLS, ...options });
  await pressButton('Back up and restore');
  return app;
}

export async function openPreview(options) {
  const app = await openBackup(options);
  await pressButton('Restore from a file');
  return app;
}
