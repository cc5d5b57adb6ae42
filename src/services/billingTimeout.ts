import type { Services } from './services';

const BILLING_TIMEOUT_MS = 15_000;

/**
 * Settles like `call`, or rejects after `BILLING_TIMEOUT_MS` in the foreground. The store's payment
 * and sign-in sheets take the app out of the foreground, which pauses the timeout.
 */
export function applyBillingTimeout<Result>(
  call: Promise<Result>,
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let remainingMs = BILLING_TIMEOUT_MS;
    let startedAt = 0;
    let timer: ReturnType<typeof setTimeout> | null = null;

    function startTimer(): void {
      if (timer !== null) return;
      startedAt = clock.getNow();
      timer = setTimeout(() => {
        unsubscribe();
        reject(new Error(`Billing call exceeded the timeout of ${BILLING_TIMEOUT_MS} ms`));
      }, remainingMs);
    }

    function stopTimer(): void {
      if (timer === null) return;
      clearTimeout(timer);
      timer = null;
      remainingMs -= clock.getNow() - startedAt;
    }

    const unsubscribe = lifecycle.subscribeToForeground((isForeground) =>
      isForeground ? startTimer() : stopTimer(),
    );
    startTimer();
    void call.then(resolve, reject).finally(() => {
      stopTimer();
      unsubscribe();
    });
  });
}
