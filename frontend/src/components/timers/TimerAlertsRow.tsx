import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useNotificationPermission } from '@/hooks/useTimerNotifications';
import { getServices } from '@/services/registry';

export function TimerAlertsRow(): ReactNode {
  const { timerNotifications } = getServices();
  const { permission, requestPermission } = useNotificationPermission();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isGranted = permission === 'granted';
  const offersExactAlarms = isGranted && timerNotifications.needsExactAlarmAccess();

  const footer = (
    <>
      {offersExactAlarms && <Button label="Alarms & reminders" onPress={timerNotifications.openExactAlarmSettings} />}
      {permission === 'requestable' ? (
        <Button label="Turn on alerts" onPress={requestPermission} />
      ) : (
        <Button
          label="Open settings"
          variant={isGranted ? 'secondary' : 'primary'}
          onPress={timerNotifications.openSettings}
        />
      )}
    </>
  );
  return (
    <>
      <ListRow
        icon="notifications-outline"
        label="Timer alerts"
        value={permission && (isGranted ? 'On' : 'Off')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={isGranted ? 'Timer alerts are on' : 'Timer alerts are off'}
        footer={footer}
      >
        <Text color="textMuted">
          {isGranted
            ? "A finished timer sends a notification when you're in another app or your phone is locked."
            : 'Timers ring only while Kinspoon is open. Allow notifications to hear them in other apps and when your phone is locked.'}
        </Text>
        {offersExactAlarms && (
          <Text color="textMuted">Android can delay it unless “Alarms & reminders” is allowed for Kinspoon.</Text>
        )}
      </Sheet>
    </>
  );
}
