import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { findNextTimer, type TimerStep } from '@/domain/timers/timer';
import { useTimers } from '@/hooks/useTimers';
import { openCookingStep } from '@/navigation/openCookingStep';
import { createStyles, radii, spacing } from '@/styles/theme';
import { NewTimerSheet } from './NewTimerSheet';
import { TimerList } from './TimerList';
import { TimerRow } from './TimerRow';

/** Shows the timer that ends next and opens the list of all timers. Renders no bar without timers. */
export function CompactTimerTray(): ReactNode {
  const styles = useStyles();
  const timers = useTimers();
  const [openSheet, setOpenSheet] = useState<'list' | 'new' | null>(null);
  const displayedTimer = findNextTimer(timers) ?? timers[0];
  if (!displayedTimer && openSheet === 'list') setOpenSheet(null);

  const openList = () => setOpenSheet('list');
  const closeSheet = () => setOpenSheet(null);

  function openStep(step: TimerStep): void {
    closeSheet();
    openCookingStep(step);
  }

  const listButtonProps = { accessibilityLabel: 'Show all timers', variant: 'heroText', onPress: openList } as const;
  const listButton =
    timers.length > 1 ? (
      <Button
        {...listButtonProps}
        label={`${timers.length - 1} more`}
        trailingIcon="chevron-up"
        isCompact
        style={styles.moreButton}
      />
    ) : (
      <IconButton {...listButtonProps} icon="chevron-up" />
    );
  return (
    <>
      {displayedTimer && (
        <View style={styles.bar}>
          <TimerRow
            timer={displayedTimer}
            action={{ hint: 'Shows all timers', onPress: openList }}
            trailing={listButton}
          />
        </View>
      )}
      <Sheet
        isOpen={openSheet === 'list'}
        onClose={closeSheet}
        title="Timers"
        footer={<Button label="New timer" icon="add" variant="secondary" onPress={() => setOpenSheet('new')} />}
      >
        <View style={styles.list}>
          <TimerList timers={timers} onOpenStep={openStep} />
        </View>
      </Sheet>
      <NewTimerSheet isOpen={openSheet === 'new'} onClose={closeSheet} step={null} />
    </>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.heroControl,
    backgroundColor: colors.hero,
    boxShadow: shadows.button,
  },
  moreButton: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  list: {
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.hero,
  },
}));
