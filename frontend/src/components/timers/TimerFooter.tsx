import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTimers } from '@/hooks/useTimers';
import { spacing } from '@/styles/theme';
import { CompactTimerTray } from './CompactTimerTray';

/** The compact tray as the footer of a screen that has no other bar. It takes no space without timers. */
export function TimerFooter(): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTimers = useTimers().length > 0;
  return (
    <View style={hasTimers && { padding: spacing.md, paddingBottom: Math.max(insets.bottom, spacing.md) }}>
      <CompactTimerTray />
    </View>
  );
}
