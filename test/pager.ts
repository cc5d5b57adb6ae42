import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { flushUpdates } from './actions';

type Direction = 'previous' | 'next';

/** Sends the scroll event of one swipe to `pager`, the element with the test id `PAGE_NAME-pager`. */
export function fireSwipe(pager: ReturnType<typeof screen.getByTestId>, direction: Direction) {
  const { width } = StyleSheet.flatten(pager.props.style);
  const previousPageOffset = pager.props.contentContainerStyle.paddingLeft;
  const x = direction === 'next' ? previousPageOffset + 2 * width : previousPageOffset;
  fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x, y: 0 } } });
}

/** Swipes the `Pager` whose `pageName` is given by one page. */
export async function swipePager(pageName: string, direction: Direction) {
  const pager = await screen.findByTestId(`${pageName}-pager`);
  await flushUpdates(() => fireSwipe(pager, direction));
}
