import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { flushUpdates } from './actions';

type Direction = 'previous' | 'next';

/** Sends the scroll events of one swipe to `pager`, the element with the test id `PAGE_NAME-pager`. */
export function fireSwipe(pager: ReturnType<typeof screen.getByTestId>, direction: Direction) {
  const { width } = StyleSheet.flatten(pager.props.style);
  const startOffset = pager.props.contentContainerStyle.paddingLeft + width;
  for (const progress of [0.1, 1]) {
    const x = startOffset + progress * (direction === 'next' ? width : -width);
    fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x, y: 0 } } });
  }
}

/** Swipes the `Pager` whose `pageName` is given, one page at a time. */
export async function swipePager(pageName: string, direction: Direction, swipeCount = 1) {
  const pager = await screen.findByTestId(`${pageName}-pager`);
  for (let index = 0; index < swipeCount; index += 1) {
    await flushUpdates(() => fireSwipe(pager, direction));
  }
}
