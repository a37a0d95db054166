import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error. Renders nothing without a message. */
export function ErrorText({ message }: { message?: string | null }): ReactNode {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="small" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 }, message: { flex: 1 } });
