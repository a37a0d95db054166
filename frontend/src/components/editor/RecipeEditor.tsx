import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import type { Recipe } from '@/api/generated';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Header } from '@/components/common/Header';
import { Screen, useBottomPadding } from '@/components/common/Screen';
import { InlineOriginal } from '@/components/original/InlineOriginal';
import { OriginalRecording } from '@/components/original/OriginalRecording';
import { getOriginalKeys, getTranscriptionSource } from '@/domain/capture/originals';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRecipeForm } from '@/hooks/useRecipeForm';
import { spacing } from '@/styles/theme';
import { AmountToolbar, TOOLBAR_HEIGHT } from './AmountToolbar';
import { CookbookAndTags } from './CookbookAndTags';
import { CoverEditor } from './CoverEditor';
import { IllegibleNotice } from './IllegibleNotice';
import { IngredientsSection } from './IngredientsSection';
import { NewRecipeCover } from './NewRecipeCover';
import { NotesSection } from './NotesSection';
import { NumberFields } from './NumberFields';
import { OriginalSection } from './OriginalSection';
import { SaveButton } from './SaveButton';
import { StepsSection } from './StepsSection';
import { TitleCard } from './TitleCard';

/** Keeps the toolbar, and the note or image strip below the focused field, clear of the keyboard. */
const KEYBOARD_CLEARANCE = TOOLBAR_HEIGHT + 64;

interface RecipeEditorProps {
  title: string;
  /** A draft, the base revision of an edit, or undefined for a new recipe. */
  recipe: Recipe | undefined;
  cookbookId: string | null;
}

function LeadingSection({ recipe }: Pick<RecipeEditorProps, 'recipe'>): ReactNode {
  if (!recipe) return <NewRecipeCover />;
  const source = getTranscriptionSource(recipe);
  if (source === 'image') return <IllegibleNotice draft={recipe} />;
  if (source === 'audio')
    return getOriginalKeys(recipe, source).map((key) => <OriginalRecording key={key} mediaKey={key} />);
  return <CoverEditor recipe={recipe} />;
}

function EditorFields({ recipe }: Pick<RecipeEditorProps, 'recipe'>): ReactNode {
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const paddingBottom = useBottomPadding() + TOOLBAR_HEIGHT;
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <LeadingSection recipe={recipe} />
      <TitleCard />
      <NumberFields />
      <CookbookAndTags recipe={recipe} />
      <IngredientsSection recipe={recipe} scrollViewRef={scrollViewRef} />
      <StepsSection scrollViewRef={scrollViewRef} />
      <NotesSection />
      {recipe && <OriginalSection recipe={recipe} />}
    </KeyboardAwareScrollView>
  );
}

export function RecipeEditor({ title, recipe, cookbookId }: RecipeEditorProps): ReactNode {
  const { form, hasChanges } = useRecipeForm(recipe, cookbookId);
  const { confirmSheet, closeScreen } = useDiscardGuard(hasChanges);

  function closeAfterSave(recipeId: string): void {
    closeScreen(recipe?.cookbook_id ? undefined : StackActions.replace('RecipeDetail', { recipeId }));
  }

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <Header leading="close" title={title} trailing={<SaveButton base={recipe} onSaved={closeAfterSave} />} />
        }
      >
        {recipe && getTranscriptionSource(recipe) === 'image' && (
          <InlineOriginal recipe={recipe} style={styles.original} />
        )}
        <EditorFields recipe={recipe} />
        <AmountToolbar />
      </Screen>
      <ConfirmSheet
        {...confirmSheet}
        title="Discard your changes?"
        message={
          recipe?.review
            ? 'The draft stays in your Library, without what you changed here.'
            : "What you typed here hasn't been saved."
        }
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  original: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
