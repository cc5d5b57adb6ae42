import type { Page } from '@playwright/test';

type Point = { x: number; y: number };

const STEP_COUNT = 12;

/** Touches `from`, holds for `holdMs`, and moves to `to`. The returned function lifts the finger. */
export async function startTouchDrag(page: Page, from: Point, to: Point, holdMs = 0) {
  const client = await page.context().newCDPSession(page);
  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const x = from.x + ((to.x - from.x) * step) / STEP_COUNT;
    const y = from.y + ((to.y - from.y) * step) / STEP_COUNT;
    await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  return () => client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function performTouchDrag(page: Page, from: Point, to: Point, holdMs = 0) {
  const endTouch = await startTouchDrag(page, from, to, holdMs);
  await endTouch();
}
