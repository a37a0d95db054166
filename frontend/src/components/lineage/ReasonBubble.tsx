import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { useAvatarColors } from '@/styles/avatarColors';
import { radii, spacing } from '@/styles/theme';

/** A speech bubble whose tight corner points to the avatar on its left. */
export const bubbleShape = { borderRadius: radii.field, borderTopLeftRadius: spacing.xs };

/** A member's stated reason, on that member's tint. Renders nothing without a reason. */
export function ReasonBubble({ authorId, reason }: { authorId: string; reason?: string | null }): ReactNode {
  const { tint } = useAvatarColors(authorId);
  if (!reason) return null;
  return (
    <View style={[styles.bubble, { backgroundColor: tint }]}>
      <Text variant="quote">{`“${reason}”`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...bubbleShape,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
