import { expect } from '@playwright/test';
import { buildTodo } from '../test/builders/todos';
import { answerDialog, openApp, pressButton, test } from './support/app';
import { performTouchDrag } from './support/touch';

test('deletes a to-do with a swipe', async ({ page }) => {
  await openApp(page, { path: 'todos', scenario: { todos: [buildTodo()] } });
  const title = page.getByText('Send quote', { exact: true });
  const { y } = await title.boundingBox();

  await performTouchDrag(page, { x: 300, y }, { x: 150, y });
  await page.getByText('Delete', { exact: true }).click();
  await answerDialog(page, 'Delete');

  await expect(title).toBeHidden();
});

test('keeps a new to-do after a reload', async ({ page }) => {
  await openApp(page, { path: 'todos', scenario: 'empty' });
  const checkbox = page.getByRole('checkbox', { name: 'Order hinges' });
  await pressButton(page, 'Add first to-do');
  await page.getByLabel('Title').fill('Order hinges');
  await pressButton(page, 'Save');
  await checkbox.waitFor();

  await page.reload();

  await expect(checkbox).toBeVisible();
});
