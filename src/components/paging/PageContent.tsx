import { memo, type ReactNode } from 'react';

export type RenderPage = (index: number) => ReactNode;

type Props = { index: number; renderPage: RenderPage };

/** Keeps a mounted page from rendering again while `renderPage` is the same function. */
export const PageContent = memo(function PageContent({ index, renderPage }: Props): ReactNode {
  return renderPage(index);
});

export function listMountedIndexes(currentIndex: number): number[] {
  return [currentIndex - 1, currentIndex, currentIndex + 1];
}
