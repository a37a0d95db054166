import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/common/IconButton';

export function MembersButton({ cookbookId }: { cookbookId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="people-outline"
      accessibilityLabel="Members"
      onPress={() => navigation.navigate('Members', { cookbookId })}
    />
  );
}
