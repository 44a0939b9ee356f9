import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useIsOnline} from '../hooks/useIsOnline';
import {getErrorText} from '../services/apiError';
import {EmptyState} from './EmptyState';
import {Skeleton} from './Skeleton';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({
  error,
  onRetry,
  title = 'That didn’t load',
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={getErrorText(error)}
      action={{label: 'Retry', icon: 'refresh', onPress: onRetry}}
    />
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & {
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh; without data, its offline, error or loading state. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title="Not on this phone yet"
        message="This will load as soon as you’re back online."
      />
    );
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
