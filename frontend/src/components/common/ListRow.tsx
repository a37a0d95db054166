import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'accessibilityLabel'> {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron. Pass null for no accessory. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  trailing = <Icon name="chevron-forward" size={18} color="textMuted" />,
  isDestructive,
  style,
  ...props
}: ListRowProps): ReactNode {
  return (
    <Touchable
      {...props}
      accessibilityLabel={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      style={[styles.row, style]}
    >
      {leading}
      {icon && <IconBadge icon={icon} tone={isDestructive ? 'danger' : 'primaryTint'} />}
      <View style={styles.labels}>
        <Text font="medium" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {!!description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="small" color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  value: { maxWidth: '30%' },
});
