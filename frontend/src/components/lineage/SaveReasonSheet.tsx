import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { RecipeContent } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { BareInput } from '@/components/common/TextField';
import { collapseWhitespace } from '@/domain/formatting';
import { buildDiffBlocks } from '@/domain/lineage/diffBlocks';
import { appendSuggestion, MAX_REASON_LENGTH } from '@/domain/lineage/reasons';
import { summarizeEdit } from '@/domain/lineage/summary';
import { joinSegments } from '@/domain/lineage/wordDiff';
import { useUserId } from '@/stores/session';
import { useAvatarColors } from '@/styles/avatarColors';
import { createStyles, spacing } from '@/styles/theme';
import { typography } from '@/styles/typography';
import { AUTHOR_AVATAR_SIZE } from './AuthoredSection';
import { DiffView } from './DiffView';
import { bubbleShape } from './ReasonBubble';

const SUGGESTED_REASONS = ['Tastes better', 'Easier', 'Typo'];
/** A longer diff starts collapsed, so that it does not push the reason field out of view. */
const MAX_PREVIEW_ROW_COUNT = 4;

interface EditProps {
  previousContent: RecipeContent;
  content: RecipeContent;
}

function EditPreview({ previousContent, content }: EditProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  // Above a keyboard there is room for the reason field only.
  if (useKeyboardState((state) => state.isVisible)) return null;

  const blocks = buildDiffBlocks(previousContent, content);
  if (isExpanded || blocks.flatMap((block) => block.rows).length <= MAX_PREVIEW_ROW_COUNT) {
    return <DiffView blocks={blocks} isCompact />;
  }
  const summary = joinSegments(summarizeEdit(previousContent, content));
  return (
    <Button
      label={summary}
      accessibilityLabel={`Show changes: ${summary}`}
      variant="secondary"
      trailingIcon="chevron-down"
      isCompact
      onPress={() => setIsExpanded(true)}
    />
  );
}

function ReasonField({ control, userId }: { control: Control<{ reason: string }>; userId: string }): ReactNode {
  const styles = useStyles();
  const { fill } = useAvatarColors(userId);
  const { value, onChange } = useController({ control, name: 'reason' }).field;
  return (
    <View style={styles.row}>
      <Avatar userId={userId} size={AUTHOR_AVATAR_SIZE} />
      <View style={styles.column}>
        <View style={[styles.bubble, { borderColor: fill }]}>
          <BareInput
            accessibilityLabel="Reason for the change"
            placeholder="Tell the family why"
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            maxLength={MAX_REASON_LENGTH}
            value={value}
            onChangeText={onChange}
            style={styles.input}
          />
          <View style={styles.hints}>
            <Text variant="caption" color="textMuted">
              Optional
            </Text>
            <Text variant="caption" color="textMuted">{`${value.length} / ${MAX_REASON_LENGTH}`}</Text>
          </View>
        </View>
        <View style={styles.suggestions}>
          {SUGGESTED_REASONS.map((suggestion) => {
            const extendedReason = appendSuggestion(value, suggestion);
            return (
              <Chip
                key={suggestion}
                label={suggestion}
                isOnRaisedSurface
                disabled={extendedReason.length > MAX_REASON_LENGTH}
                onPress={() => onChange(extendedReason)}
              />
            );
          })}
        </View>
      </View>
    </View>
  );
}

interface SaveReasonSheetProps extends SheetStateProps, EditProps {
  cookbookName: string;
  onSave: (reason: string | null) => void;
}

/** Asks for the optional reason of a save. A typed reason is kept when the sheet is closed and opened again. */
export function SaveReasonSheet({ isOpen, onClose, cookbookName, onSave, ...edit }: SaveReasonSheetProps): ReactNode {
  const userId = useUserId();
  const { control } = useForm({ defaultValues: { reason: '' } });
  const reason = collapseWhitespace(useWatch({ control, name: 'reason' }));
  const footer = (
    <>
      <Button label="Save with note" disabled={!reason} onPress={() => onSave(reason)} />
      <Button label="Save without a note" variant="text" onPress={() => onSave(null)} />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      overline={`Saving to ${cookbookName}`}
      title="Why the change?"
      footer={footer}
    >
      <EditPreview {...edit} />
      {userId && <ReasonField control={control} userId={userId} />}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.xs },
  column: { flex: 1, gap: spacing.md },
  bubble: {
    ...bubbleShape,
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    backgroundColor: colors.cardBackground,
  },
  input: { ...typography.quote, minHeight: 2 * typography.quote.lineHeight + spacing.sm },
  hints: { flexDirection: 'row', justifyContent: 'space-between' },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
