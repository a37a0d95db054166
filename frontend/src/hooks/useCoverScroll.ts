import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '@/styles/theme';

interface CoverScroll {
  isCollapsed: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Tracks whether the page below a cover of coverHeight has scrolled up to the CoverHeader. */
export function useCoverScroll(coverHeight: number): CoverScroll {
  const headerHeight = useSafeAreaInsets().top + sizes.touchTarget + 2 * spacing.sm;
  const collapseOffset = coverHeight - radii.sheet - headerHeight;
  const [isCollapsed, setIsCollapsed] = useState(false);
  return { isCollapsed, onScroll: (event) => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset) };
}
