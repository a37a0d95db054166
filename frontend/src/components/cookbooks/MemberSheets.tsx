import type { ReactNode } from 'react';
import type { Cookbook, Person } from '@/api/generated';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useRemoveMember, useTransferOwnership } from '@/hooks/useMembers';
import type { SheetTarget } from '@/hooks/useSheetTarget';
import { showToast } from '@/stores/toast';
import { MutationSheet } from './MutationSheet';

export interface MemberAction {
  /** A copy, since a removed member may leave the local store before the sheet has closed. */
  person: Person;
  step: 'menu' | 'handOver' | 'remove';
}

interface MemberSheetsProps {
  cookbook: Cookbook;
  sheet: SheetTarget<MemberAction>;
}

function ActionSheets({ cookbook, sheet, person, step }: MemberSheetsProps & MemberAction): ReactNode {
  const name = person.display_name;
  const transferOwnership = useTransferOwnership(cookbook.id, person.id);
  const removeMember = useRemoveMember(cookbook.id, person.id);
  const openStep = sheet.isOpen ? step : null;
  return (
    <>
      <MenuSheet
        isOpen={openStep === 'menu'}
        onClose={sheet.close}
        overline={cookbook.name}
        title={name}
        items={[
          { label: 'Make owner', icon: 'key-outline', onPress: () => sheet.open({ person, step: 'handOver' }) },
          {
            label: 'Remove from cookbook',
            icon: 'person-remove-outline',
            isDestructive: true,
            onPress: () => sheet.open({ person, step: 'remove' }),
          },
        ]}
      />
      <MutationSheet
        isOpen={openStep === 'handOver'}
        onClose={sheet.close}
        title={`Make ${name} the owner?`}
        message="Only the owner invites and removes people, and renames or deletes the cookbook. You stay on as a member."
        confirmLabel="Hand over"
        mutation={transferOwnership}
        onSuccess={() => showToast(`${name} now owns ${cookbook.name}`)}
      />
      <MutationSheet
        isOpen={openStep === 'remove'}
        onClose={sheet.close}
        title={`Remove ${name}?`}
        message="They lose access right away. The recipes they added stay here, with their name on them."
        confirmLabel="Remove member"
        isDestructive
        mutation={removeMember}
        onSuccess={() => showToast(`${name} was removed`)}
      />
    </>
  );
}

/** The owner's actions on another member, and their confirmations. */
export function MemberSheets(props: MemberSheetsProps): ReactNode {
  const { target } = props.sheet;
  return target ? <ActionSheets {...props} {...target} /> : null;
}
