import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Cover } from '@/components/recipe/Cover';
import { NewTimerSheet } from '@/components/timers/NewTimerSheet';
import { formatCount } from '@/domain/formatting';
import { useCookingPage } from '@/hooks/useCookingPage';
import { useReadAloud } from '@/hooks/useReadAloud';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useServings } from '@/hooks/useServings';
import { radii, sizes, spacing } from '@/styles/theme';
import { CookingPages } from './CookingPages';
import { CookingTray, type CookingTool } from './CookingTray';
import { IngredientsSheet } from './IngredientsSheet';
import { StepButtons } from './StepButtons';

function CookingHeader({ recipe }: { recipe: LocalRecipe }): ReactNode {
  const { servings } = useServings(recipe);
  const { title } = recipe.content;
  const cover = <Cover title={title} cover={recipe.cover} size="thumbnail" style={styles.cover} />;
  return (
    <View style={styles.header}>
      <Header leading="close" title={title} subtitle={formatCount(servings, 'serving')} trailing={cover} />
    </View>
  );
}

export function CookingSession({ recipe }: { recipe: LocalRecipe }): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { pageIndex, setPageIndex } = useCookingPage(recipe);
  const [openSheet, setOpenSheet] = useState<'ingredients' | 'timer' | null>(null);
  const [isReadingAloud, setIsReadingAloud] = useState(false);
  const { title, steps } = recipe.content;
  const step = steps[pageIndex];
  useReadAloud(isFocused ? step?.text : undefined, isReadingAloud);

  const closeSheet = () => setOpenSheet(null);
  const readAloudTool: CookingTool = {
    label: 'Read aloud',
    icon: isReadingAloud ? 'volume-high' : 'volume-medium-outline',
    isOn: isReadingAloud,
    onPress: () => setIsReadingAloud(!isReadingAloud),
  };
  const tools: CookingTool[] = [
    { label: 'Ingredients', icon: 'list-outline', onPress: () => setOpenSheet('ingredients') },
    ...(steps.length > 0 ? [readAloudTool] : []),
    { label: 'New timer', icon: 'alarm-outline', onPress: () => setOpenSheet('timer') },
  ];
  const footer = (
    <CookingTray tools={tools}>
      <StepButtons
        stepCount={steps.length}
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        onDone={navigation.goBack}
      />
    </CookingTray>
  );

  return (
    <Screen background="surfaceRaised" header={<CookingHeader recipe={recipe} />} footer={footer}>
      <CookingPages recipe={recipe} pageIndex={pageIndex} onPageChange={setPageIndex} />
      <IngredientsSheet isOpen={openSheet === 'ingredients'} onClose={closeSheet} recipe={recipe} />
      <NewTimerSheet
        isOpen={openSheet === 'timer'}
        onClose={closeSheet}
        step={step ? { recipeId: recipe.id, recipeTitle: title, stepIndex: pageIndex } : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
  cover: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.thumbnail },
});
