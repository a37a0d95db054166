import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles/theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && <IconBadge icon={icon} tone="primarySoft" size={88} isRound />}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
  texts: { maxWidth: 300, gap: spacing.sm },
  actions: { width: '100%', maxWidth: 260, gap: spacing.xs, marginTop: spacing.xs },
});
