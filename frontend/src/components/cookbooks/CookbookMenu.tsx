import { useState, type ReactNode } from 'react';
import type { Cookbook } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import type { SheetStateProps } from '@/components/common/Sheet';
import { useDeleteCookbook, useLeaveCookbook } from '@/hooks/useCookbookMutations';
import { usePeople } from '@/hooks/usePeople';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { useUserId } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { CookbookFormSheet } from './CookbookFormSheet';
import { MemberSheets, type MemberAction } from './MemberSheets';
import { MutationSheet } from './MutationSheet';
import { returnToCookbooks } from './navigation';

const DELETION_MESSAGES = {
  family: 'It goes away for everyone. No recipe is lost: each one goes back to the person who added it.',
  personal: 'No recipe is lost: they all move to My recipes.',
};

type Step = 'rename' | 'handOver' | 'leave' | 'leaveAsOwner' | 'delete';

interface CookbookSheetProps extends SheetStateProps {
  cookbook: Cookbook;
}

function exitCookbook(message: string): void {
  returnToCookbooks();
  showToast(message);
}

function HandOverSheet({ cookbook, ...props }: CookbookSheetProps): ReactNode {
  const memberSheet = useSheetTarget<MemberAction>();
  const people = usePeople(cookbook.members.filter(({ role }) => role === 'member').map(({ user_id }) => user_id));
  const items = people.map((person) => ({
    label: person.display_name,
    leading: <Avatar userId={person.id} size={40} />,
    onPress: () => memberSheet.open({ person, step: 'handOver' }),
  }));
  return (
    <>
      <MenuSheet {...props} overline={cookbook.name} title="Choose the new owner" items={items} />
      <MemberSheets cookbook={cookbook} sheet={memberSheet} />
    </>
  );
}

function LeaveSheet({ cookbook, ...props }: CookbookSheetProps): ReactNode {
  const leaveCookbook = useLeaveCookbook(cookbook.id, () => exitCookbook(`You left ${cookbook.name}`));
  return (
    <MutationSheet
      {...props}
      title={`Leave ${cookbook.name}?`}
      message="The recipes you added stay here with your name, so copy any that you want to keep. You'll need a new invite to come back."
      confirmLabel="Leave cookbook"
      isDestructive
      mutation={leaveCookbook}
    />
  );
}

function DeleteSheet({ cookbook, ...props }: CookbookSheetProps): ReactNode {
  const deleteCookbook = useDeleteCookbook(cookbook.id, () => exitCookbook(`${cookbook.name} was deleted`));
  return (
    <MutationSheet
      {...props}
      title={`Delete ${cookbook.name}?`}
      message={DELETION_MESSAGES[cookbook.kind]}
      confirmLabel="Delete cookbook"
      isDestructive
      mutation={deleteCookbook}
    />
  );
}

function buildMenuItems(cookbook: Cookbook, isOwner: boolean, openStep: (step: Step) => void): MenuItem[] {
  const leaveItem: MenuItem = {
    label: 'Leave cookbook',
    icon: 'exit-outline',
    isDestructive: true,
    onPress: () => openStep(isOwner ? 'leaveAsOwner' : 'leave'),
  };
  if (!isOwner) return [leaveItem];
  const sharedItems: MenuItem[] = [
    { label: 'Hand over ownership', icon: 'key-outline', onPress: () => openStep('handOver') },
    leaveItem,
  ];
  return [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => openStep('rename') },
    ...(cookbook.members.length > 1 ? sharedItems : []),
    { label: 'Delete cookbook', icon: 'trash-outline', isDestructive: true, onPress: () => openStep('delete') },
  ];
}

/** The actions that the user's role allows on a cookbook, with the sheets that they lead to. */
export function CookbookMenu({ cookbook, ...props }: CookbookSheetProps): ReactNode {
  const isOwner = useUserId() === cookbook.owner_id;
  const [step, setStep] = useState<Step | null>(null);
  const closeStep = (): void => setStep(null);
  return (
    <>
      <MenuSheet {...props} title={cookbook.name} items={buildMenuItems(cookbook, isOwner, setStep)} />
      <CookbookFormSheet isOpen={step === 'rename'} onClose={closeStep} cookbook={cookbook} onSaved={closeStep} />
      <ConfirmSheet
        isOpen={step === 'leaveAsOwner'}
        onClose={closeStep}
        title="Hand it over first"
        message="A cookbook needs an owner. You can leave once another member owns it."
        confirmLabel="Choose a new owner"
        onConfirm={() => setStep('handOver')}
      />
      <HandOverSheet isOpen={step === 'handOver'} onClose={closeStep} cookbook={cookbook} />
      <LeaveSheet isOpen={step === 'leave'} onClose={closeStep} cookbook={cookbook} />
      <DeleteSheet isOpen={step === 'delete'} onClose={closeStep} cookbook={cookbook} />
    </>
  );
}
