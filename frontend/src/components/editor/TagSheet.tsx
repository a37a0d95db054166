import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { addTags, checkTags, suggestTags } from '@/domain/editor/tags';
import { listTags } from '@/domain/tags';
import { useRecipes } from '@/hooks/useRecipes';
import { spacing } from '@/styles/theme';

interface TagFormProps {
  tags: string[];
  onChange: (tags: string[]) => void;
}

function TagForm({ tags, onChange }: TagFormProps): ReactNode {
  const recipes = useRecipes();
  const knownTags = useMemo(() => listTags(recipes), [recipes]);
  const [text, setText] = useState('');
  const typedTags = addTags(tags, text, knownTags);
  const error = checkTags(typedTags);
  return (
    <>
      <TextField
        label="Tag"
        isLabelHidden
        icon="pricetag-outline"
        placeholder="Type a tag, or pick one"
        value={text}
        onChangeText={setText}
        error={error}
        returnKeyType="done"
        onSubmitEditing={() => !error && onChange(typedTags)}
      />
      <View style={styles.suggestions}>
        {suggestTags(tags, text, knownTags).map((tag) => (
          <Chip key={tag} label={tag} isOnRaisedSurface onPress={() => onChange([...tags, tag])} />
        ))}
      </View>
      <Button label="Add" disabled={!text.trim() || !!error} onPress={() => onChange(typedTags)} />
    </>
  );
}

export function TagSheet({ isOpen, onClose, ...formProps }: SheetStateProps & TagFormProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add a tag">
      <TagForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
});
