import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { spacing } from '@/styles/theme';

export function Wordmark(): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Image aria-hidden source={require('../../../assets/logo.png')} style={styles.logo} />
        <Text role="heading" variant="display" allowFontScaling={false} style={styles.name}>
          Kinspoon
        </Text>
      </View>
      <Text variant="quote" color="textMuted" align="center">
        The recipe box your whole family keeps.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, marginHorizontal: -spacing.lg, marginBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  logo: { width: 48, height: 48 },
  name: { fontSize: 40, lineHeight: 48 },
});
