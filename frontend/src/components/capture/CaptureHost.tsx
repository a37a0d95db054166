import { StackActions } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { awaitedJobIds } from '@/capture/jobCache';
import { startUploads } from '@/capture/uploadQueue';
import type { Capture } from '@/domain/capture/captures';
import { useCaptureJobPolling, useCaptures } from '@/hooks/useCaptures';
import { refreshDraft } from '@/hooks/useDraft';
import { useIncomingShares } from '@/hooks/useIncomingShares';
import { useIsOnline } from '@/hooks/useIsOnline';
import { navigationRef } from '@/navigation/navigationRef';
import { useOpenSheetsStore } from '@/stores/openSheets';
import { showToast } from '@/stores/toast';
import { KeepAwake } from './KeepAwake';

const ROUTES_WITH_PROGRESS_ROWS = ['Library', 'CookbookDetail'];
const UNINTERRUPTIBLE_ROUTES = [
  'CookMode',
  'Editor',
  'LinkCapture',
  'PasteCapture',
  'CameraCapture',
  'VoiceCapture',
  'Paywall',
];

/** Opens a draft for a user who is watching its progress, offers it to one who is browsing, and otherwise waits. */
function presentDraft(recipeId: string): void {
  if (navigationRef.getRootState()?.routes.some(({ name }) => UNINTERRUPTIBLE_ROUTES.includes(name))) return;

  const openDraft = (): void => navigationRef.dispatch(StackActions.push('Editor', { mode: 'draft', recipeId }));
  const isWatching =
    ROUTES_WITH_PROGRESS_ROWS.includes(navigationRef.getCurrentRoute()?.name ?? '') &&
    useOpenSheetsStore.getState().count === 0 &&
    !Keyboard.isVisible();
  if (isWatching) openDraft();
  else showToast('Your draft is ready', { label: 'Review', onPress: openDraft });
}

function ActiveJob({ capture: { id, targetDraftId } }: { capture: Capture }): ReactNode {
  useCaptureJobPolling(id);
  useEffect(() => (targetDraftId ? () => refreshDraft(targetDraftId) : undefined), [targetDraftId]);
  return null;
}

/** Runs uploads, polls jobs, presents finished drafts and receives shares. Mount it once while signed in. */
export function CaptureHost(): ReactNode {
  const captures = useCaptures();
  const isOnline = useIsOnline();
  useIncomingShares();
  useEffect(() => startUploads(), []);
  useEffect(() => {
    for (const { id, status, draftId } of captures) {
      if (status === 'done' && draftId && awaitedJobIds.delete(id)) presentDraft(draftId);
    }
  }, [captures]);

  return (
    <>
      {isOnline && captures.some(({ isLocal, status }) => isLocal && status === 'uploading') && <KeepAwake />}
      {captures
        .filter(({ status }) => status === 'queued' || status === 'extracting')
        .map((capture) => (
          <ActiveJob key={capture.id} capture={capture} />
        ))}
    </>
  );
}
