import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconBadge } from '@/components/common/IconBadge';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { describeTimer, type Timer } from '@/domain/timers/timer';
import { useLastDefined } from '@/hooks/useLastDefined';
import { openCookingStep } from '@/navigation/openCookingStep';
import { extendTimer, removeTimer } from '@/stores/timers';
import { createStyles, radii, spacing } from '@/styles/theme';

/** Open while timer is defined. Closing it dismisses the timer. */
export function FinishedTimerSheet({ timer }: { timer: Timer | undefined }): ReactNode {
  const styles = useStyles();
  const displayedTimer = useLastDefined(timer);
  if (!displayedTimer) return null;

  const { id, label, step } = displayedTimer;
  const footer = (
    <>
      <View style={styles.actions}>
        <Button label="Add 1 minute" variant="secondary" onPress={() => extendTimer(id)} style={styles.fill} />
        {step && (
          <Button
            label={`Go to step ${step.stepIndex + 1}`}
            variant="secondary"
            onPress={() => {
              removeTimer(id);
              openCookingStep(step);
            }}
            style={styles.fill}
          />
        )}
      </View>
      <Button label="Dismiss" onPress={() => removeTimer(id)} />
    </>
  );
  return (
    <Sheet isOpen={timer !== undefined} onClose={() => removeTimer(id)} title="Time's up" footer={footer}>
      <View accessible role="alert" style={styles.tile}>
        <IconBadge icon="alarm" tone="accent" size={64} isRound />
        <View style={styles.fill}>
          <Text variant="title">{label}</Text>
          <Text color="textMuted" numberOfLines={2}>
            {describeTimer(displayedTimer)}
          </Text>
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.accentSoft,
  },
}));
