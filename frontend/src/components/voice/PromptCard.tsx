import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useIsShort } from '@/hooks/useWindowClass';
import { createStyles, spacing } from '@/styles/theme';

const PROMPTS = ['What is it called, and whose is it?', 'What goes in, and how much?', "How do you know it's done?"];

/** What to say, drawn as a ruled recipe card. */
export function PromptCard(): ReactNode {
  const styles = useStyles();
  const isShort = useIsShort();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant={isShort ? 'cardTitle' : 'heading'} style={styles.title}>
        {"Tell it like you're at the stove"}
      </Text>
      <View style={styles.rule} />
      {PROMPTS.map((prompt, index) => (
        <View key={prompt} accessible style={[styles.row, index > 0 && styles.divided]}>
          <Text variant="small" font="semibold" color="accentText" style={styles.number}>
            {index + 1}
          </Text>
          <Text variant="quote" style={[styles.prompt, isShort && styles.smallPrompt]}>
            {prompt}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingBottom: spacing.xs },
  title: { paddingHorizontal: spacing.xl, paddingVertical: 14 },
  rule: { height: 2, backgroundColor: colors.danger, opacity: 0.65 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingVertical: 9,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  number: { minWidth: spacing.xxl },
  prompt: { flex: 1 },
  smallPrompt: { fontSize: 15, lineHeight: 20 },
}));
