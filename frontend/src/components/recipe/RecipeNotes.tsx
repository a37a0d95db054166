import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecipeContent } from '@/api/generated';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { spacing } from '@/styles/theme';

export function RecipeNotes({ content: { notes, tags } }: { content: RecipeContent }): ReactNode {
  return (
    <>
      {!!notes && (
        <View style={styles.notes}>
          <Text role="heading" variant="heading">
            Notes
          </Text>
          <Text variant="quote">{notes}</Text>
        </View>
      )}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Pill key={tag} label={tag} icon="pricetag-outline" />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
