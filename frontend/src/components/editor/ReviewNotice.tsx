import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';

export function ReviewNotice({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={17} color="accentText" />
      <Text variant="small" font="semibold" color="accentText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
