import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconBadge } from '@/components/common/IconBadge';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Capture } from '@/domain/capture/captures';
import { useCaptureAction } from '@/hooks/useCaptures';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';
import { CaptureProgress } from './CaptureProgress';
import { SOURCE_DETAILS } from './sourceDetails';

interface CaptureRowProps {
  capture: Capture;
}

function getDeletionTexts({ status, kind }: Capture): { title: string; message: string; confirmLabel: string } {
  if (status === 'done') {
    return {
      title: 'Delete this draft?',
      message: "It isn't saved to a cookbook, so it will be gone for good.",
      confirmLabel: 'Delete draft',
    };
  }
  const message = `Your ${SOURCE_DETAILS[kind].noun} won't be kept in Kinspoon.`;
  if (status === 'failed') return { title: 'Remove this capture?', message, confirmLabel: 'Remove capture' };
  return { title: 'Cancel this capture?', message, confirmLabel: 'Cancel capture' };
}

function DeleteButton({ capture }: CaptureRowProps): ReactNode {
  const action = useCaptureAction(capture);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const texts = getDeletionTexts(capture);
  return (
    <>
      <IconButton
        icon="close"
        variant="mutedText"
        size={sizes.chip}
        accessibilityLabel={texts.confirmLabel}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        {...texts}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        cancelLabel="Keep it"
        isDestructive
        isLoading={action.isPending}
        onConfirm={() => action.mutate('delete', { onSettled: () => setIsSheetOpen(false) })}
      />
    </>
  );
}

function DraftSummary({ capture: { draftId, draftTitle } }: CaptureRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  if (!draftId) return null;
  return (
    <Touchable
      accessibilityLabel={`Review draft, ${draftTitle}`}
      onPress={() => navigation.navigate('Editor', { mode: 'draft', recipeId: draftId })}
      style={styles.draft}
    >
      <View style={styles.fill}>
        <Text variant="small" font="semibold" numberOfLines={1}>
          {draftTitle}
        </Text>
        <Text variant="caption" color="textMuted">
          Draft, not saved yet
        </Text>
      </View>
      <Text variant="small" font="semibold" color="accentText">
        Review
      </Text>
    </Touchable>
  );
}

function FailureActions({ capture }: CaptureRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const action = useCaptureAction(capture);
  const buttonProps = {
    variant: 'outline',
    isCompact: true,
    disabled: action.isPending,
    style: styles.action,
  } as const;

  function enterManually(): void {
    if (capture.isLocal) navigation.navigate('Editor', { mode: 'new', cookbookId: capture.cookbookId ?? undefined });
    else action.mutate('enterManually');
  }

  return (
    <View style={styles.actions}>
      <Button {...buttonProps} label="Try again" onPress={() => action.mutate('retry')} />
      {!capture.targetDraftId && <Button {...buttonProps} label="Enter manually" onPress={enterManually} />}
    </View>
  );
}

const ROW_TONES = {
  uploading: 'primarySoft',
  queued: 'primarySoft',
  extracting: 'primarySoft',
  done: 'accentSoft',
  failed: 'danger',
} as const;

export function CaptureRow({ capture }: CaptureRowProps): ReactNode {
  const styles = useStyles();
  const { status, kind, error } = capture;
  const tone = ROW_TONES[status];
  return (
    <View style={[styles.card, styles[tone]]}>
      <View style={styles.row}>
        <IconBadge icon={SOURCE_DETAILS[kind].icon} tone={tone} size={40} />
        <View style={styles.content}>
          {status === 'done' && <DraftSummary capture={capture} />}
          {status === 'failed' && (
            <Text role="alert" variant="small" font="semibold" color="danger">
              {error}
            </Text>
          )}
          {status !== 'done' && status !== 'failed' && <CaptureProgress capture={capture} />}
        </View>
        <DeleteButton capture={capture} />
      </View>
      {status === 'failed' && <FailureActions capture={capture} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.field, borderWidth: 1 },
  primarySoft: { backgroundColor: colors.primaryTint, borderColor: colors.primarySoft },
  accentSoft: { backgroundColor: colors.accentTint, borderColor: colors.accentSoft },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingLeft: spacing.sm },
  content: { flex: 1, minHeight: 46, justifyContent: 'center', paddingLeft: spacing.md, paddingRight: spacing.xs },
  fill: { flex: 1 },
  draft: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.sm, paddingTop: 0 },
  action: { flexGrow: 1, minWidth: '45%' },
}));
