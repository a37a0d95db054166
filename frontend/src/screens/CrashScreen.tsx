import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { createStyles } from '@/styles/theme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved recipes are safe. Let's start again from the Library."
      >
        <Button label="Reopen Kinspoon" onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.screenBackground } }));
