import { type ReactNode, useDeferredValue } from 'react';
import { PageContent, type RenderPage } from './PageContent';

type Props = { index: number; isCurrent: boolean; renderPage: RenderPage };

/** Mounts a neighbouring page in a background render, so that it does not delay the current one. */
export function DeferredPage({ index, isCurrent, renderPage }: Props): ReactNode {
  const isMounted = useDeferredValue(true, isCurrent);
  return (isMounted || isCurrent) && <PageContent index={index} renderPage={renderPage} />;
}
