import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LineChange, Recipe } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { describeLineChange } from '@/domain/lineage/formerValue';
import { usePerson } from '@/hooks/usePeople';
import { useAvatarColors } from '@/styles/avatarColors';
import { radii, sizes, spacing } from '@/styles/theme';

const COMPACT_SIZE = 24;

interface ChangeMarkProps {
  recipe: Recipe;
  lineId: string;
  scaleFactor?: number;
  /** Shows the avatar alone. */
  isCompact?: boolean;
}

function Mark({ recipe, change, scaleFactor = 1, isCompact }: ChangeMarkProps & { change: LineChange }): ReactNode {
  const navigation = useNavigation();
  const { name } = usePerson(change.editor_id);
  const { tint } = useAvatarColors(change.editor_id);
  const description = describeLineChange(change, recipe.content, scaleFactor);
  return (
    <Touchable
      accessibilityLabel={`Changed by ${name}: ${description}`}
      accessibilityHint="Opens this change"
      hitSlop={(sizes.touchTarget - COMPACT_SIZE) / 2}
      onPress={() => navigation.navigate('Revision', { recipeId: recipe.id, revisionNumber: change.revision_number })}
      style={[styles.mark, !isCompact && [styles.labelled, { backgroundColor: tint }]]}
    >
      {!isCompact && (
        <Text variant="caption" numberOfLines={1} style={styles.description}>
          {description}
        </Text>
      )}
      <Avatar userId={change.editor_id} size={isCompact ? COMPACT_SIZE : 20} />
    </Touchable>
  );
}

/** The last editor and former value of an ingredient or step. Renders nothing for a line that was never changed. */
export function ChangeMark(props: ChangeMarkProps): ReactNode {
  const change = props.recipe.line_changes.find(({ line_id }) => line_id === props.lineId);
  return change ? <Mark {...props} change={change} /> : null;
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 6, borderRadius: radii.pill },
  labelled: { maxWidth: 136, padding: spacing.xs, paddingLeft: 10 },
  description: { flexShrink: 1 },
});
