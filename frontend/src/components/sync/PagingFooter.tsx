import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '@/components/common/ErrorState';
import { SkeletonRows } from '@/components/common/Skeleton';
import { spacing } from '@/styles/theme';
import { RetryBanner } from './RetryBanner';

/** For a list's onEndReached. After a failure, only the footer's button fetches again. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) void query.fetchNextPage();
}

/** The end of a paged list: a skeleton while a page loads, or the error of a page that did not. */
export function PagingFooter({ query, errorTitle }: { query: UseInfiniteQueryResult; errorTitle: string }): ReactNode {
  if (query.isLoading) return <SkeletonRows />;
  if (query.isFetchingNextPage) return <SkeletonRows rowCount={2} />;
  if (!query.isError) return null;

  const retryFetch = () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  return query.data ? (
    <View style={styles.banner}>
      <RetryBanner title="There may be more" error={query.error} onRetry={retryFetch} />
    </View>
  ) : (
    <View style={styles.errorState}>
      <ErrorState title={errorTitle} error={query.error} onRetry={retryFetch} />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.lg }, errorState: { paddingTop: 3 * spacing.xxxl } });
