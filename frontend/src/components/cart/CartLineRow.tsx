import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { SelectionMark } from '@/components/common/SelectionMark';
import { Span, Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { formatLine, formatLineAmount, formatLineSources, type CartLine } from '@/domain/cart/merge';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { toggleLine } from '@/stores/cart';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';
import { SourceCover } from './SourceCover';

const MAX_COVER_COUNT = 3;

interface CartLineRowProps {
  line: CartLine;
  onEdit: (line: CartLine) => void;
}

/** Props are compared by value, because each merge builds new line objects. */
export const CartLineRow = memo(function CartLineRow({ line, onEdit }: CartLineRowProps) {
  const styles = useStyles();
  const coverSources = line.sources.slice(0, useIsNarrow() ? 0 : MAX_COVER_COUNT);
  const amount = formatLineAmount(line);
  const sources = formatLineSources(line);
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={line.isChecked}
        accessibilityLabel={`${formatLine(line)}, ${sources}`}
        onPress={() => toggleLine(line)}
        onLongPress={() => onEdit(line)}
        style={styles.checkbox}
      >
        <SelectionMark isSelected={line.isChecked} />
        <View style={styles.texts}>
          <Text color={line.isChecked ? 'textMuted' : 'text'} isStruck={line.isChecked}>
            {!!amount && <Span font="semibold">{amount} </Span>}
            {line.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {sources}
          </Text>
        </View>
      </Touchable>
      <Touchable accessibilityLabel={`Edit ${formatLine(line)}`} onPress={() => onEdit(line)} style={styles.editButton}>
        {coverSources.map((source, index) => (
          <View key={source.recipeId} style={[styles.cover, index > 0 && styles.overlappingCover]}>
            <SourceCover source={source} />
          </View>
        ))}
        <Icon name="ellipsis-vertical" size={16} color="textMuted" />
      </Touchable>
    </View>
  );
}, isEqual);

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: sizes.listRow, flexDirection: 'row' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  editButton: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  cover: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.cardBackground },
  overlappingCover: { marginLeft: -spacing.md },
}));
