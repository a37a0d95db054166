import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/common/Card';
import { GroupLabel } from '@/components/common/GroupLabel';
import type { IconName } from '@/components/common/Icon';
import { IconBadge } from '@/components/common/IconBadge';
import { Text } from '@/components/common/Text';
import type { Tone } from '@/components/common/tones';
import { spacing } from '@/styles/theme';

export interface Fact {
  icon: IconName;
  text: string;
}

interface FactGroupProps {
  label: string;
  facts: Fact[];
  tone?: Tone;
}

/** A labelled card of short, read-only statements. */
export function FactGroup({ label, facts, tone }: FactGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <GroupLabel label={label} />
      <RowGroup>
        {facts.map(({ icon, text }) => (
          <View key={text} style={styles.fact}>
            <IconBadge icon={icon} tone={tone} />
            <Text variant="small" style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginBottom: spacing.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
