import type { ReactNode } from 'react';
import { CaptureJobRows } from '@/components/capture/CaptureJobRows';
import { OfflineBanner } from '@/components/common/Banner';
import { SyncProblems } from '@/components/sync/SyncProblems';

export function LibraryNotices(): ReactNode {
  return (
    <>
      <OfflineBanner message="Recipes still open. Edits will sync later." />
      <SyncProblems />
      <CaptureJobRows />
    </>
  );
}
