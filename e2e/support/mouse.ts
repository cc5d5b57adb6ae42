import type { Locator, Page } from '@playwright/test';

type Point = { x: number; y: number };

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Holds the button at `from` on an hour grid until a drag starts, then moves to `to`. */
export async function startMouseDrag(page: Page, from: Point, to: Point) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.getByTestId('drag-preview').waitFor();
  await page.mouse.move(to.x, to.y, { steps: 8 });
}
