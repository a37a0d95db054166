import type { ReactNode } from 'react';
import { describeError, isConnectionError, OFFLINE_MESSAGE } from '@/api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** The title for failures other than a missing connection, such as "Couldn't load the history". */
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that failed to load. */
export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? OFFLINE_MESSAGE : title}
      message={isOffline ? 'This needs a connection. Check yours and try again.' : describeError(error)}
    >
      <Button label="Try again" variant="secondary" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
