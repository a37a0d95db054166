import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import type { Capture } from '@/domain/capture/captures';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUploadProgressStore } from '@/stores/uploads';
import { spacing } from '@/styles/theme';
import { ProgressBar } from './ProgressBar';
import { SOURCE_DETAILS } from './sourceDetails';

/** The share of the bar that is full when a job reaches each status. */
const QUEUED_FRACTION = 0.4;
const EXTRACTING_FRACTION = 0.67;

interface Progress {
  title: string;
  detail: string;
  fraction: number;
}

function describeProgress({ kind, status, isLocal }: Capture, uploadFraction: number | null = 0): Progress {
  const { noun } = SOURCE_DETAILS[kind];
  if (status === 'queued') return { title: 'Waiting to start…', detail: 'Step 1 of 3', fraction: QUEUED_FRACTION };
  if (status === 'extracting') {
    const title = kind === 'voice' || kind === 'video' ? 'Listening closely…' : `Reading your ${noun}…`;
    return { title, detail: 'Step 2 of 3', fraction: EXTRACTING_FRACTION };
  }
  if (!isLocal) return { title: `Waiting for your ${noun}…`, detail: 'Step 1 of 3', fraction: 0 };
  if (uploadFraction === null) return { title: 'Upload paused', detail: 'Trying again…', fraction: 0 };
  const percent = Math.floor(100 * uploadFraction);
  return { title: `Uploading your ${noun}…`, detail: `${percent}%`, fraction: uploadFraction * QUEUED_FRACTION };
}

export function CaptureProgress({ capture }: { capture: Capture }): ReactNode {
  const isOnline = useIsOnline();
  const uploadFraction = useUploadProgressStore((state) => state[capture.id]);
  const { title, detail, fraction } = describeProgress(capture, uploadFraction);
  return (
    <View style={styles.progress}>
      <View style={styles.texts}>
        <Text aria-live="polite" variant="small" font="semibold">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {isOnline ? detail : 'No connection'}
        </Text>
      </View>
      <ProgressBar accessibilityLabel="Capture progress" fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6, paddingTop: spacing.xs, paddingBottom: 6 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
