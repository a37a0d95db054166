import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles/theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import type { Tone } from './tones';

interface PageIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** The sentence below the title. */
  children: ReactNode;
}

/** The top of a screen that asks one question. */
export function PageIntro({ icon, tone = 'primarySoft', title, children }: PageIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <IconBadge icon={icon} tone={tone} size={56} isRound />
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginTop: spacing.sm, marginBottom: spacing.md },
  title: { marginTop: spacing.sm },
});
