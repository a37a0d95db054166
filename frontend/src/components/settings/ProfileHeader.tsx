import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InitialAvatar } from '@/components/common/Avatar';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useProfile } from '@/hooks/usePeople';
import { spacing } from '@/styles/theme';

export function ProfileHeader(): ReactNode {
  const profile = useProfile();
  if (!profile) return <SkeletonRows rowCount={1} />;
  return (
    <View style={styles.header}>
      <InitialAvatar name={profile.display_name} avatarColor={profile.avatar_color} size={64} />
      <View style={styles.texts}>
        <Text variant="heading">{profile.display_name}</Text>
        {!!profile.email && (
          <Text variant="small" color="textMuted">
            {profile.email}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginVertical: spacing.xs },
  texts: { flex: 1 },
});
