import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SOURCE_DETAILS } from '@/components/capture/sourceDetails';
import { IconBadge } from '@/components/common/IconBadge';
import { Text } from '@/components/common/Text';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { spacing } from '@/styles/theme';

/** Gives two columns, and one with large text. */
const COLUMN_PERCENT = 40;

const features = [
  { kind: 'card', benefit: 'Keeps the original' },
  { kind: 'voice', benefit: 'Just talk it through' },
  { kind: 'video', benefit: 'Clips become steps' },
  { kind: 'scan', benefit: 'Page after page' },
] as const;

/** Keep this at or below the accuracy in docs/capture.md. */
const HANDWRITING_NOTE =
  'On handwritten cards, expect about two in three ingredient lines to be read right. You check every draft.';

export function PremiumFeatures(): ReactNode {
  const isNarrow = useIsNarrow();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {features.map(({ kind, benefit }) => (
        <View
          key={kind}
          accessible
          style={[styles.feature, { flexBasis: `${COLUMN_PERCENT * Math.max(1, fontScale)}%` }]}
        >
          <IconBadge icon={SOURCE_DETAILS[kind].icon} tone="accentSoft" size={isNarrow ? 28 : 40} />
          <View style={styles.texts}>
            <Text variant="small" font="semibold">
              {SOURCE_DETAILS[kind].label}
            </Text>
            {!isNarrow && (
              <Text variant="caption" color="textMuted">
                {benefit}
              </Text>
            )}
          </View>
        </View>
      ))}
      <Text variant="caption" color="textMuted" style={styles.note}>
        {HANDWRITING_NOTE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  feature: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  note: { flexBasis: '100%' },
  texts: { flex: 1 },
});
