import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { createStyles, radii, spacing } from '@/styles/theme';
import { typography } from '@/styles/typography';
import { FieldError, useFieldError, WrappingInput } from './FormInput';

export function TitleCard(): ReactNode {
  const styles = useStyles();
  const error = useFieldError('title', 'originalAuthor');
  return (
    <View style={styles.group}>
      <View style={[styles.card, !!error && styles.invalid]}>
        <Text aria-hidden variant="micro" color="textMuted">
          Title
        </Text>
        <WrappingInput
          name="title"
          accessibilityLabel="Title"
          placeholder="What's it called?"
          autoCapitalize="words"
          style={styles.title}
        />
        <View style={styles.authorRow}>
          <Text aria-hidden variant="micro" color="textMuted">
            Recipe from
          </Text>
          <WrappingInput
            name="originalAuthor"
            accessibilityLabel="Recipe from"
            placeholder="Whose is it?"
            autoCapitalize="words"
            style={styles.author}
          />
        </View>
      </View>
      <FieldError names={['title', 'originalAuthor']} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: 6 },
  card: {
    paddingHorizontal: spacing.lg,
    paddingTop: 9,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  invalid: { borderColor: colors.danger },
  // The negative margin extends the touch target over the label.
  title: { ...typography.heading, marginTop: -spacing.md, paddingTop: spacing.md, paddingBottom: 9 },
  authorRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  author: { ...typography.quote, flex: 1, paddingVertical: 11, color: colors.accentText },
}));
