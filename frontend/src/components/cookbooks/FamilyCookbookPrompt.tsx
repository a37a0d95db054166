import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { spacing } from '@/styles/theme';
import { InviteArt } from './InviteArt';

/** Takes the place of the Family Cookbook cards for someone who has none. */
export function FamilyCookbookPrompt({ onCreate }: { onCreate: () => void }): ReactNode {
  return (
    <Card style={styles.card}>
      <InviteArt title="Our Family" scale={0.55} />
      <Text color="textMuted" align="center">
        {"Gather everyone's recipes in one book, and see who added and changed what."}
      </Text>
      <Button label="Start a Family Cookbook" variant="secondary" isCompact onPress={onCreate} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, marginBottom: spacing.md, padding: spacing.lg } });
