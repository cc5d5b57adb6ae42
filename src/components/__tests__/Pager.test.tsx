import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { flushUpdates } from '../../../test/actions';
import { swipePager } from '../../../test/pager';
import { Pager } from '../Pager';

const PAGE_WIDTH = 300;

function NumberPager() {
  const [index, setIndex] = useState(0);
  return (
    <Pager
      pageName="number"
      pageDescription={String(index)}
      width={PAGE_WIDTH}
      index={index}
      onIndexChange={setIndex}
      renderPage={(pageIndex) => <Text testID="page">{pageIndex}</Text>}
    />
  );
}

function getPageOffset() {
  return screen.getByTestId('number-pager').props.contentContainerStyle.paddingLeft + PAGE_WIDTH;
}

/** Sends all `offsets` before React renders again. */
function fireScrollEvents(offsets: number[]) {
  const pager = screen.getByTestId('number-pager');
  return flushUpdates(() => {
    for (const x of offsets)
      fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x, y: 0 } } });
  });
}

function fireAccessibilityAction(actionName: 'increment' | 'decrement') {
  const control = screen.getByLabelText('Shown number');
  return flushUpdates(() =>
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

beforeEach(() => {
  render(<NumberPager />);
});

it('mounts only the current page and its neighbours after 200 swipes', async () => {
  await swipePager('number', 'next', 200);

  const pages = screen.getAllByTestId('page', { includeHiddenElements: true });
  expect(pages.map(({ props }) => props.children)).toEqual([199, 200, 201]);
});

it('counts each of two swipes that precede a render', async () => {
  const startOffset = getPageOffset();

  await fireScrollEvents([0.1, 1, 2].map((pageCount) => startOffset + pageCount * PAGE_WIDTH));

  expect(screen.getByTestId('page')).toHaveTextContent('2');
});

it('ignores an offset that no swipe can reach', async () => {
  await swipePager('number', 'next');

  await fireScrollEvents([0]);

  expect(screen.getByTestId('page')).toHaveTextContent('1');
});

it('changes the page with a screen reader', async () => {
  await fireAccessibilityAction('decrement');

  expect(screen.getByTestId('page')).toHaveTextContent('-1');
});

it('keeps the scroll offset when the index changes without a swipe', async () => {
  const expectedOffset = getPageOffset();

  await fireAccessibilityAction('increment');

  expect(getPageOffset()).toBe(expectedOffset);
});
