import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { ChangeMark } from '@/components/lineage/ChangeMark';
import { StepTimerChip } from '@/components/timers/StepTimerChip';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { createStyles, radii, spacing } from '@/styles/theme';

export function StepList({ recipe }: { recipe: LocalRecipe }): ReactNode {
  const styles = useStyles();
  const { steps } = recipe.content;
  return (
    <View style={styles.list}>
      <Text role="heading" variant="heading">
        Steps
      </Text>
      {steps.length === 0 && <Text color="textMuted">No steps yet. Edit the recipe to add them.</Text>}
      {steps.map((step, index) => (
        <View key={step.id} style={styles.step}>
          <View style={styles.number}>
            <Text variant="cardTitle" color="primary" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <View style={styles.body}>
            <Text>{step.text}</Text>
            <View style={styles.marks}>
              <StepTimerChip recipe={recipe} stepIndex={index} />
              <ChangeMark recipe={recipe} lineId={step.id} />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  body: { flex: 1, gap: spacing.sm, paddingTop: 2 },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
