import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeepAwake } from '@/components/capture/KeepAwake';
import { OfflineBanner } from '@/components/common/Banner';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ScrollScreen } from '@/components/common/Screen';
import { AudioPlayer } from '@/components/original/AudioPlayer';
import { useStartMediaCapture, type NewJob } from '@/hooks/useCaptures';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useVoiceRecorder } from '@/hooks/useVoiceRecorder';
import { spacing } from '@/styles/theme';
import { LevelMeter } from './LevelMeter';
import { RecorderControls } from './RecorderControls';
import { RecordingClock } from './RecordingClock';

const discardTexts = {
  title: 'Discard this recording?',
  message: "It hasn't been saved anywhere yet.",
  confirmLabel: 'Discard recording',
  cancelLabel: 'Keep it',
};

interface VoiceNoteRecorderProps {
  job: NewJob;
  header: ReactNode;
  /** What the user looks at while speaking. */
  children: ReactNode;
}

export function VoiceNoteRecorder({ job, header, children }: VoiceNoteRecorderProps): ReactNode {
  const recorder = useVoiceRecorder();
  const capture = useStartMediaCapture();
  const [isStartOverOpen, setIsStartOverOpen] = useState(false);
  const { phase, durationMs, levels, uri } = recorder;
  const { confirmSheet, closeScreen } = useDiscardGuard(phase !== 'idle');

  const controls = (
    <RecorderControls
      recorder={recorder}
      isSubmitting={capture.isPending || capture.isSuccess}
      onSubmit={(fileUri) => capture.mutate({ job, fileUris: [fileUri] }, { onSuccess: () => closeScreen() })}
      onStartOver={() => {
        recorder.pause();
        setIsStartOverOpen(true);
      }}
    />
  );
  return (
    <ScrollScreen header={header} footer={controls} contentStyle={styles.content}>
      {phase === 'recording' && <KeepAwake />}
      <OfflineBanner message="Your voice note will upload once you're back online." />
      <RecordingClock phase={phase} durationMs={durationMs} />
      <View style={styles.meterArea}>
        {uri ? <AudioPlayer uri={uri} /> : <LevelMeter levels={levels} isLive={phase === 'recording'} />}
      </View>
      {children}
      <ConfirmSheet {...confirmSheet} {...discardTexts} />
      <ConfirmSheet
        {...discardTexts}
        isOpen={isStartOverOpen}
        isDestructive
        onClose={() => setIsStartOverOpen(false)}
        onConfirm={() => {
          setIsStartOverOpen(false);
          recorder.discard();
        }}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-around', gap: spacing.lg },
  meterArea: { flexGrow: 1, minHeight: 64, maxHeight: 160, justifyContent: 'center' },
});
