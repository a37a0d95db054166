import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Blocks touches on its parent right after mounting, so that the second tap of a double tap presses nothing there. */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
