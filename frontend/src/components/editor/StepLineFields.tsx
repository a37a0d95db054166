import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { formatDuration } from '@/domain/formatting';
import { useRecipeFormContext } from '@/hooks/useRecipeForm';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';
import { typography } from '@/styles/typography';
import { FieldError, FormInput } from './FormInput';
import type { LineProps } from './LineList';
import { StepTimerSheet } from './StepTimerSheet';

const CHIP_HEIGHT = 32;
const BADGE_SIZE = 28;

function StepTimerField({ lineId, label }: LineProps): ReactNode {
  const styles = useStyles();
  const { control, getValues, setValue } = useRecipeFormContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = `steps.${lineId}.timerSeconds` as const;
  const timerSeconds = useWatch({ control, name });
  const color = timerSeconds ? 'accentText' : 'textMuted';
  return (
    <>
      <Touchable
        accessibilityLabel={`${label} timer, ${timerSeconds ? formatDuration(timerSeconds) : 'none'}`}
        hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.timer, !!timerSeconds && styles.activeTimer]}
      >
        <Icon name="timer-outline" size={17} color={color} />
        <Text variant="small" font={timerSeconds ? 'semibold' : 'medium'} color={color}>
          {timerSeconds ? formatDuration(timerSeconds) : 'Add timer'}
        </Text>
      </Touchable>
      <StepTimerSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        stepLabel={label}
        stepText={getValues(`steps.${lineId}.text`)}
        timerSeconds={timerSeconds}
        onChange={(seconds) => {
          setValue(name, seconds);
          setIsSheetOpen(false);
        }}
      />
    </>
  );
}

export function StepLineFields(line: LineProps): ReactNode {
  const styles = useStyles();
  const { lineId, index, label, handle } = line;
  const name = `steps.${lineId}.text` as const;
  return (
    <View style={styles.line}>
      <View aria-hidden style={styles.badge}>
        <Text variant="cardTitle" color="primary" allowFontScaling={false}>
          {index + 1}
        </Text>
      </View>
      <View style={styles.fields}>
        <FormInput
          name={name}
          line={{ lineId, field: 'text' }}
          accessibilityLabel={`${label} text`}
          placeholder={index === 0 ? 'What do you do first?' : 'And then?'}
          multiline
          style={styles.input}
        />
        <FieldError names={[name]} />
        <StepTimerField {...line} />
      </View>
      {handle}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.md,
    paddingTop: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  fields: { flex: 1, gap: 2, paddingLeft: spacing.md, paddingBottom: spacing.md },
  input: {
    width: '100%',
    minHeight: sizes.touchTarget,
    paddingTop: 11,
    paddingBottom: spacing.sm,
    lineHeight: typography.body.lineHeight,
  },
  timer: {
    minHeight: CHIP_HEIGHT,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.chipBackground,
  },
  activeTimer: { backgroundColor: colors.accentSoft },
}));
