import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useTimerAlarm } from '@/hooks/useTimerAlarm';
import { useTimerNotifications } from '@/hooks/useTimerNotifications';
import { useTimerExpiry, useTimers } from '@/hooks/useTimers';
import { getServices } from '@/services/registry';
import { closeExactAlarmPrompt, useTimersStore } from '@/stores/timers';
import { FinishedTimerSheet } from './FinishedTimerSheet';

function allowExactAlarms(): void {
  closeExactAlarmPrompt();
  void getServices().timerNotifications.openExactAlarmSettings();
}

/** Ends and rings timers on any screen, and handles taps on their notifications. */
export function TimerHost(): ReactNode {
  const finishedTimer = useTimers().find(({ state }) => state === 'done');
  const isPromptOpen = useTimersStore((state) => state.exactAlarmPrompt === 'open');
  useTimerNotifications();
  useTimerExpiry();
  useTimerAlarm(finishedTimer !== undefined);
  return (
    <>
      <ConfirmSheet
        isOpen={isPromptOpen}
        onClose={closeExactAlarmPrompt}
        title="Let timers ring on time"
        message="Android can delay a timer by several minutes while you're in another app. Allow “Alarms & reminders” for Kinspoon so that it rings on time."
        confirmLabel="Open settings"
        cancelLabel="Not now"
        onConfirm={allowExactAlarms}
      />
      <FinishedTimerSheet timer={finishedTimer} />
    </>
  );
}
