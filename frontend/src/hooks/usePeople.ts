import { useShallow } from 'zustand/react/shallow';
import type { AvatarColor, Person, Profile } from '@/api/generated';
import { useSyncStore } from '@/sync/store';

export interface PersonDisplay {
  name: string;
  /** Null for a deleted account. */
  avatarColor: AvatarColor | null;
}

const FORMER_MEMBER: PersonDisplay = { name: 'Former member', avatarColor: null };

/** Returns null before the first sync. */
export function useProfile(): Profile | null {
  return useSyncStore((state) => state.data.profile);
}

export function usePeople(userIds: string[]): Person[] {
  const people = useSyncStore((state) => state.data.people);
  return userIds.flatMap((userId) => people.find(({ id }) => id === userId) ?? []);
}

export function usePerson(userId: string): PersonDisplay {
  return useSyncStore(
    useShallow((state) => {
      const person = state.data.people.find(({ id }) => id === userId);
      if (!person || person.is_deleted) return FORMER_MEMBER;
      return { name: person.display_name, avatarColor: person.avatar_color };
    }),
  );
}
