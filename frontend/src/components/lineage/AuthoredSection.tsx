import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { spacing } from '@/styles/theme';

export const AUTHOR_AVATAR_SIZE = 40;

interface AuthoredSectionProps {
  authorId: string;
  heading: string;
  timeLabel: string;
  badge?: ReactNode;
  children: ReactNode;
}

/** An avatar beside a heading, a time and the content that this person wrote. */
export function AuthoredSection({ authorId, heading, timeLabel, badge, children }: AuthoredSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Avatar userId={authorId} size={AUTHOR_AVATAR_SIZE} />
      <View style={styles.body}>
        <View style={styles.byline}>
          <Text variant="label" style={styles.heading}>
            {heading}
          </Text>
          <Text variant="caption" color="textMuted">
            {timeLabel}
          </Text>
          {badge}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  heading: { flexShrink: 1 },
});
