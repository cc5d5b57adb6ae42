import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

type Props<Data> = {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** Such as "Couldn’t load your calls". */
  errorTitle: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Draws the loading state, the error state or the data of `query`. */
export function QueryContent<Data>({
  query,
  errorTitle,
  skeleton = <SkeletonList />,
  children,
}: Props<Data>): ReactNode {
  if (query.isError) return <ErrorState title={errorTitle} onRetry={() => query.refetch()} />;
  return query.data === undefined ? skeleton : children(query.data);
}
