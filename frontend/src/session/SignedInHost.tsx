import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { CaptureHost } from '@/components/capture/CaptureHost';
import { ConflictPrompt } from '@/components/sync/ConflictPrompt';
import { TimerHost } from '@/components/timers/TimerHost';
import { useOfflineCovers } from '@/hooks/useOfflineCovers';
import { startSync, stopSync } from '@/sync/engine';
import { renewSessionIfDue } from './lifecycle';

/** Runs the background work of a signed-in user, and shows the prompts that can appear over any screen. */
export function SignedInHost({ userId }: { userId: string }): ReactNode {
  useEffect(() => {
    void startSync(userId);
    return () => void stopSync();
  }, [userId]);
  useOfflineCovers();
  // As a query, the check runs again whenever the app returns to the foreground or reconnects.
  useQuery({ queryKey: ['session-renewal', userId], queryFn: () => renewSessionIfDue().then(() => null) });

  return (
    <>
      <CaptureHost />
      <TimerHost />
      <ConflictPrompt />
    </>
  );
}
