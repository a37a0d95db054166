import { create } from 'zustand';
import { getServices } from '@/services/registry';
import type { Session } from '@/services/tokenStore';

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function useUserId(): string | undefined {
  return useSessionStore((state) => state.session?.userId);
}

export async function storeSession(session: Session | null): Promise<void> {
  await getServices().tokenStore.writeSession(session);
  useSessionStore.setState({ session });
}

/** Has no effect while signed out. */
export async function updateSession(changes: Partial<Session>): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session) await storeSession({ ...session, ...changes });
}
