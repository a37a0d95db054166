import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { OriginalCard } from '@/components/recipe/OriginalCard';
import { getImageNoun, getOriginalKeys } from '@/domain/capture/originals';
import { useOpenOriginal } from '@/hooks/useOpenOriginal';
import { useRecipeFormContext, useTargetCookbook } from '@/hooks/useRecipeForm';
import { spacing } from '@/styles/theme';
import { EditorSection } from './EditorSection';

function RemovalRow({ noun, mediaKeys }: { noun: string; mediaKeys: string[] }): ReactNode {
  const { control, setValue } = useRecipeFormContext();
  const removedKeys = useWatch({ control, name: 'removedMediaKeys' });
  const cookbook = useTargetCookbook();
  if (mediaKeys.length === 0) return null;

  const otherRemovedKeys = removedKeys.filter((key) => !mediaKeys.includes(key));
  const isRemoved = otherRemovedKeys.length < removedKeys.length;
  const keptText = cookbook?.kind === 'family' ? `is shared with ${cookbook.name}` : 'stays with this recipe';
  const action = isRemoved ? 'Keep' : 'Remove';
  return (
    <View style={styles.row}>
      <Text aria-live="polite" variant="small" color={isRemoved ? 'danger' : 'textMuted'} style={styles.text}>
        The {noun} {isRemoved ? 'will be removed when you save' : keptText}.
      </Text>
      <Button
        label={action}
        accessibilityLabel={`${action} the ${noun}`}
        variant={isRemoved ? 'secondary' : 'dangerOutline'}
        isCompact
        onPress={() => setValue('removedMediaKeys', isRemoved ? otherRemovedKeys : [...removedKeys, ...mediaKeys])}
      />
    </View>
  );
}

export function OriginalSection({ recipe }: { recipe: Recipe }): ReactNode {
  if (!useOpenOriginal(recipe)) return null;
  return (
    <EditorSection title="Original">
      <OriginalCard recipe={recipe} />
      <RemovalRow noun={getImageNoun(recipe)} mediaKeys={getOriginalKeys(recipe, 'image')} />
      <RemovalRow noun="voice note" mediaKeys={getOriginalKeys(recipe, 'audio')} />
    </EditorSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.xs },
  text: { flex: 1 },
});
