import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { spacing } from '@/styles/theme';

interface EditorSectionProps {
  title: string;
  badge?: ReactNode;
  onAdd?: () => void;
  children: ReactNode;
}

export function EditorSection({ title, badge, onAdd, children }: EditorSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {badge}
        {onAdd && (
          <Button
            label="Add"
            accessibilityLabel={`Add to ${title}`}
            icon="add"
            variant="text"
            isCompact
            onPress={onAdd}
            style={styles.titleButton}
          />
        )}
      </View>
      {children}
    </View>
  );
}

interface AddLineButtonsProps {
  /** Replaces the buttons when the list is full. */
  limitMessage: string | null;
  buttons: { label: string; onPress: () => void }[];
}

/** The last row of a card of lines. */
export function AddLineButtons({ limitMessage, buttons }: AddLineButtonsProps): ReactNode {
  if (limitMessage) {
    return (
      <Text variant="small" color="textMuted" style={styles.limit}>
        {limitMessage}
      </Text>
    );
  }
  return (
    <View style={styles.buttonRow}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} icon="add" variant="text" isCompact style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: spacing.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titleButton: { marginLeft: 'auto', marginVertical: -9, paddingHorizontal: spacing.xs },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  button: { minHeight: 48, gap: spacing.xs, paddingHorizontal: spacing.md },
  limit: { padding: spacing.lg },
});
