import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GroupLabel } from '@/components/common/GroupLabel';
import { Icon } from '@/components/common/Icon';
import { Span, Text } from '@/components/common/Text';
import type { DiffBlock, DiffRow } from '@/domain/lineage/diffBlocks';
import { joinSegments } from '@/domain/lineage/wordDiff';
import { createStyles, radii, spacing, useTheme } from '@/styles/theme';

const ICON_SIZE = 18;

const rowAppearances = {
  added: { prefix: 'Added: ', icon: 'add-circle', color: 'diffAddedText', background: 'diffAddedBackground' },
  removed: { prefix: 'Removed: ', icon: 'remove-circle', color: 'danger', background: 'dangerTint' },
  moved: { prefix: 'Moved: ', icon: 'swap-vertical', color: 'accentText', background: 'accentTint' },
  context: { prefix: '', icon: null, color: 'textMuted', background: 'cardBackground' },
} as const;

function DiffLine({ row }: { row: DiffRow }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { prefix, icon, color, background } = rowAppearances[row.kind];
  return (
    <View
      accessible
      accessibilityLabel={prefix + joinSegments(row.segments)}
      style={[styles.row, { backgroundColor: colors[background] }]}
    >
      <View style={styles.gutter}>{icon && <Icon name={icon} size={ICON_SIZE} color={color} />}</View>
      <Text color={color} isStruck={row.kind === 'removed'} style={styles.text}>
        {row.segments.map(({ text, change }, index) => (
          <Span key={index} font={change && 'semibold'}>
            {text}
          </Span>
        ))}
      </Text>
    </View>
  );
}

function DiffLines({ rows }: { rows: DiffRow[] }): ReactNode {
  const styles = useStyles();
  const hasContext = rows.some((row) => row.kind === 'context');
  return (
    <View style={[styles.rows, hasContext && styles.outlined]}>
      {rows.map((row, index) => (
        <DiffLine key={index} row={row} />
      ))}
    </View>
  );
}

interface DiffViewProps {
  blocks: DiffBlock[];
  /** For sheets: drops the captions, and the label too when only ingredients changed. */
  isCompact?: boolean;
}

export function DiffView({ blocks, isCompact }: DiffViewProps): ReactNode {
  const styles = useStyles();
  const hasLabels = !isCompact || blocks.some((block) => block.subject !== 'ingredients');
  return (
    <View style={isCompact ? styles.block : styles.blocks}>
      {blocks.map(({ label, caption, rows }, index) => {
        const captionText = !isCompact && (
          <Text variant="caption" color="textMuted" align="right" style={styles.caption}>
            {caption}
          </Text>
        );
        return (
          <View key={index} style={styles.block}>
            {hasLabels && <GroupLabel label={label} trailing={captionText} />}
            <DiffLines rows={rows} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  blocks: { gap: spacing.lg },
  block: { gap: spacing.sm },
  caption: { maxWidth: '55%' },
  rows: { borderRadius: radii.field, overflow: 'hidden' },
  outlined: { borderWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: spacing.md, paddingVertical: 10 },
  gutter: { width: ICON_SIZE, paddingTop: 2 },
  text: { flex: 1 },
}));
