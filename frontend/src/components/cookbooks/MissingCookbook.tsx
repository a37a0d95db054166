import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/Screen';
import { returnToCookbooks } from './navigation';

/** Replaces a screen whose cookbook has left the local store. */
export function MissingCookbook(): ReactNode {
  return (
    <ScrollScreen header={<Header />}>
      <EmptyState
        icon="book-outline"
        title="This cookbook is no longer here"
        message="It was deleted, or you're no longer a member."
      >
        <Button label="Go to Cookbooks" onPress={returnToCookbooks} />
      </EmptyState>
    </ScrollScreen>
  );
}
