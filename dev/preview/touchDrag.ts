/**
 * On a phone, an active drag takes the touch from the scroll view. A browser scrolls and cancels
 * the drag instead, unless `touchmove` is prevented.
 */
export function preventScrollDuringDrag(): void {
  document.addEventListener(
    'touchmove',
    (event) => {
      if (document.querySelector('[data-testid="drag-preview"]')) event.preventDefault();
    },
    { passive: false },
  );
}
