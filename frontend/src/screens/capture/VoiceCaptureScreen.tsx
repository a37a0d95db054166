import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PermissionGate } from '@/components/capture/PermissionGate';
import { SOURCE_DETAILS } from '@/components/capture/sourceDetails';
import { Header } from '@/components/common/Header';
import { InlineOriginal } from '@/components/original/InlineOriginal';
import { PromptCard } from '@/components/voice/PromptCard';
import { VoiceNoteRecorder } from '@/components/voice/VoiceNoteRecorder';
import { useRecipeOrDraft } from '@/hooks/useDraft';
import type { ScreenProps } from '@/navigation/types';

function DraftOriginal({ draftId }: { draftId: string }): ReactNode {
  const { recipe } = useRecipeOrDraft(draftId);
  return recipe && <InlineOriginal recipe={recipe} style={styles.original} />;
}

/** With draftId, the user reads that draft's original aloud and the result is added to the draft. */
export function VoiceCaptureScreen({ route }: ScreenProps<'VoiceCapture'>): ReactNode {
  const { cookbookId, draftId } = route.params;
  const title = draftId ? 'Read it aloud' : SOURCE_DETAILS.voice.label;
  return (
    <PermissionGate permission="microphone" title={title}>
      <VoiceNoteRecorder
        job={{ kind: 'voice', cookbook_id: cookbookId, target_draft_id: draftId }}
        header={<Header leading="close" title={title} />}
      >
        {draftId ? <DraftOriginal draftId={draftId} /> : <PromptCard />}
      </VoiceNoteRecorder>
    </PermissionGate>
  );
}

const styles = StyleSheet.create({ original: { flexGrow: 20 } });
