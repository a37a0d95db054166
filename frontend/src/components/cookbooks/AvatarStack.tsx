import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { createStyles, radii } from '@/styles/theme';

const AVATAR_SIZE = 28;
const RING_WIDTH = 3;
const OVERLAP = 10;

/** Overlapping avatars. If there are more than maxCount, the last circle counts the rest. */
export function AvatarStack({ userIds, maxCount }: { userIds: string[]; maxCount: number }): ReactNode {
  const styles = useStyles();
  const visibleIds = userIds.length > maxCount ? userIds.slice(0, maxCount - 1) : userIds;
  const hiddenCount = userIds.length - visibleIds.length;
  return (
    <View aria-hidden style={styles.stack}>
      {visibleIds.map((userId) => (
        <Avatar key={userId} userId={userId} size={AVATAR_SIZE} hasRing style={styles.overlap} />
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.remainder, styles.overlap]}>
          <Text variant="micro" allowFontScaling={false}>{`+${hiddenCount}`}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP },
  overlap: { marginLeft: -OVERLAP },
  remainder: {
    minWidth: AVATAR_SIZE + 2 * RING_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    borderWidth: RING_WIDTH,
    borderColor: colors.cardBackground,
    backgroundColor: colors.chipBackground,
  },
}));
