import type { ReactNode } from 'react';
import { describeError, isConnectionError } from '@/api/errors';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';

interface RetryBannerProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Reports a failed load beside content that is still usable. */
export function RetryBanner({ title, error, onRetry }: RetryBannerProps): ReactNode {
  return (
    <Banner
      icon={isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title}
      message={describeError(error)}
      trailing={<Button label="Try again" variant="outline" isCompact onPress={onRetry} />}
    />
  );
}
