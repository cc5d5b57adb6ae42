import { createFakeLifecycle } from '../../../dev/fakeSystem';
import { applyBillingTimeout } from '../billingTimeout';

function createServices() {
  return { clock: { getNow: () => Date.now() }, lifecycle: createFakeLifecycle() };
}

function startUnsettledCall() {
  const services = createServices();
  const onTimeout = jest.fn();
  applyBillingTimeout(new Promise(() => undefined), services).catch(onTimeout);
  return { lifecycle: services.lifecycle, onTimeout };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves to the result of the call', async () => {
  await expect(applyBillingTimeout(Promise.resolve(5), createServices())).resolves.toBe(5);
});

it('rejects with the error of the call', async () => {
  const call = Promise.reject(new Error('Service unavailable'));

  await expect(applyBillingTimeout(call, createServices())).rejects.toThrow('Service unavailable');
});

it('rejects after exactly 15 seconds', async () => {
  const { onTimeout } = startUnsettledCall();

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onTimeout).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onTimeout).toHaveBeenCalled();
});

it('counts only the time in the foreground', async () => {
  const { lifecycle, onTimeout } = startUnsettledCall();
  await jest.advanceTimersByTimeAsync(5000);
  lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(600_000);
  lifecycle.setForeground(true);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onTimeout).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onTimeout).toHaveBeenCalled();
});
