import { useState, type ReactNode } from 'react';
import { DisplayNameForm } from '@/components/auth/DisplayNameForm';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useProfile } from '@/hooks/usePeople';

export function DisplayNameRow(): ReactNode {
  const displayName = useProfile()?.display_name;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow icon="person-outline" label="Display name" value={displayName} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={closeSheet} title="Display name">
        <DisplayNameForm initialName={displayName} submitLabel="Save name" onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
