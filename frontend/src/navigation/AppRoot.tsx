import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ToastHost } from '@/components/common/ToastHost';
import { useInviteLinks } from '@/hooks/useInviteLinks';
import { useStartup } from '@/hooks/useStartup';
import { SignedInHost } from '@/session/SignedInHost';
import { useOpenSheetsStore } from '@/stores/openSheets';
import { useSessionStore } from '@/stores/session';
import { useTheme, type Theme } from '@/styles/theme';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.screenBackground },
  };
}

function HiddenBehindSheets({ children }: PropsWithChildren): ReactNode {
  const hasOpenSheet = useOpenSheetsStore((state) => state.count > 0);
  return (
    <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

export function AppRoot({ children }: PropsWithChildren): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { isReady } = useStartup();
  const [isNavigatorMounted, setIsNavigatorMounted] = useState(false);
  const session = useSessionStore((state) => state.session);
  const canNavigate = isNavigatorMounted && session !== null && !session.needsDisplayName;
  useInviteLinks(canNavigate);

  function handleNavigatorReady(): void {
    setIsNavigatorMounted(true);
    hideSplashScreen();
  }

  if (!isReady) return null;
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={handleNavigatorReady}>
      <Portal.Host>
        <HiddenBehindSheets>
          <RootNavigator />
        </HiddenBehindSheets>
        {canNavigate && <SignedInHost userId={session.userId} />}
        {children}
      </Portal.Host>
      <ToastHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
