import { estimateMinutes, recordReturn } from '../pendingCall';

const STARTED_AT = Date.parse('2026-06-10T10:40');

/** Returns the estimate after the app has returned at each of `elapsedSeconds`. */
function estimateAfterReturns(...elapsedSeconds: number[]) {
  let call = {
    id: '1',
    contactId: null,
    name: 'Ann',
    number: '111',
    startedAt: STARTED_AT,
    returnedAt: null,
  };
  for (const seconds of elapsedSeconds) call = recordReturn(call, STARTED_AT + seconds * 1000);
  return estimateMinutes(call);
}

it.each([
  [10, 0],
  [45, 1],
  [740, 12],
  [10_800, 180],
])('rounds an absence of %i s to %i min', (seconds, expected) => {
  expect(estimateAfterReturns(seconds)).toBe(expected);
});

it('gives no estimate after more than three hours', () => {
  expect(estimateAfterReturns(10_860)).toBeNull();
});

it('measures past the brief return that follows the dial prompt', () => {
  expect(estimateAfterReturns(3, 720)).toBe(12);
});

it('keeps the estimate when the app returns again after the call', () => {
  expect(estimateAfterReturns(720, 3600)).toBe(12);
});

it('estimates 0 min if the clock was set back', () => {
  expect(estimateAfterReturns(-3600)).toBe(0);
});
