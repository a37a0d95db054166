import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { AvatarColor } from '@/api/generated';
import { usePerson } from '@/hooks/usePeople';
import { usePaletteColors } from '@/styles/avatarColors';
import { createStyles, radii } from '@/styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarStyleProps {
  /** The diameter without the ring. */
  size: number;
  hasRing?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface InitialAvatarProps extends AvatarStyleProps {
  name: string;
  avatarColor: AvatarColor | null;
}

/** An avatar for a person who is not in the local store. It is decorative: the name must appear beside it. */
export function InitialAvatar({ name, avatarColor, size, hasRing, style }: InitialAvatarProps): ReactNode {
  const styles = useStyles();
  const { fill } = usePaletteColors(avatarColor);
  const [initial = ''] = Array.from(name);
  const fontSize = Math.max(11, Math.round(size * 0.45));
  return (
    <View aria-hidden style={[hasRing && styles.ring, style]}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
        {avatarColor ? (
          <Text font="semibold" color="onAvatar" allowFontScaling={false} style={{ fontSize, lineHeight: size }}>
            {initial.toUpperCase()}
          </Text>
        ) : (
          <Icon name="person" size={fontSize} color="textMuted" />
        )}
      </View>
    </View>
  );
}

export function Avatar({ userId, ...props }: AvatarStyleProps & { userId: string }): ReactNode {
  const { name, avatarColor } = usePerson(userId);
  return <InitialAvatar {...props} name={name} avatarColor={avatarColor} />;
}

const useStyles = createStyles(({ colors }) => ({
  ring: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.cardBackground },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
