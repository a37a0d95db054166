import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TimerList } from '@/components/timers/TimerList';
import { summarizeTimers } from '@/domain/timers/timer';
import { useTimers } from '@/hooks/useTimers';
import { useIsNarrow, useIsShort } from '@/hooks/useWindowClass';
import { openCookingStep } from '@/navigation/openCookingStep';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';

export interface CookingTool {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** When defined, the tool is a switch. */
  isOn?: boolean;
}

function ToolButton({ tool, hasLabel }: { tool: CookingTool; hasLabel: boolean }): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { label, icon, isOn, onPress } = tool;
  const color = isOn ? 'heroAccent' : 'onHero';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.tool, isNarrow && hasLabel && styles.stackedTool]}
    >
      <Icon name={icon} color={color} />
      {hasLabel && (
        <Text variant={isNarrow ? 'micro' : 'small'} font="medium" color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** The panel at the bottom of Cook Mode: tools, the timers of all recipes, and the step buttons as children. */
export function CookingTray({ tools, children }: { tools: CookingTool[]; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useIsShort();
  const timers = useTimers();
  const hasTimers = timers.length > 0;
  return (
    <View style={[styles.tray, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      <View style={[styles.toolbar, !hasTimers && styles.spreadToolbar]}>
        {hasTimers && (
          <Text role="heading" variant="overline" color="heroAccent" style={styles.summary}>
            {summarizeTimers(timers)}
          </Text>
        )}
        {tools.map((tool) => (
          <ToolButton key={tool.label} tool={tool} hasLabel={!hasTimers} />
        ))}
      </View>
      <ScrollView alwaysBounceVertical={false} style={isShort ? styles.shortTimers : styles.timers}>
        <TimerList timers={timers} onOpenStep={openCookingStep} />
      </ScrollView>
      <View style={styles.stepButtons}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tray: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.hero,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  spreadToolbar: { justifyContent: 'space-around' },
  summary: { flex: 1, paddingLeft: spacing.md },
  tool: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  stackedTool: { flexDirection: 'column', gap: 2, paddingTop: spacing.xs, borderRadius: radii.thumbnail },
  timers: { maxHeight: 2.6 * sizes.listRow },
  shortTimers: { maxHeight: 2 * sizes.listRow },
  stepButtons: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
}));
