import { expect } from '@playwright/test';
import { buildTodo } from '../test/builders/todos';
import { openApp, test } from './support/app';
import { performTouchDrag } from './support/touch';

test('a swipe makes the Delete button accessible', async ({ page }) => {
  await openApp(page, { path: 'todos', scenario: { todos: [buildTodo()] } });
  const deleteButton = page.getByRole('button', { name: 'Delete' });
  const { y } = await page.getByText('Send quote', { exact: true }).boundingBox();
  await expect(deleteButton).toHaveCount(0);

  await performTouchDrag(page, { x: 300, y }, { x: 150, y });

  await expect(deleteButton).toBeVisible();
});
