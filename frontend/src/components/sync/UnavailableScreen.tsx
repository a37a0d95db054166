import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/Screen';

/** Replaces a screen whose recipe or cookbook has left the local store. */
export function UnavailableScreen({ subject }: { subject: 'recipe' | 'cookbook' }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<Header />}>
      <EmptyState
        icon="book-outline"
        title={`This ${subject} is no longer available`}
        message="It was deleted, or it is no longer shared with you."
      >
        <Button label="Done" variant="secondary" onPress={() => navigation.dispatch(StackActions.popToTop())} />
      </EmptyState>
    </ScrollScreen>
  );
}
