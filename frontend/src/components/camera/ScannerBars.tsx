import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { useBottomPadding } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { createStyles, radii, spacing } from '@/styles/theme';

interface ScannerHeaderProps {
  title: string;
  subtitle: string;
  isTorchOn: boolean;
  onToggleTorch: () => void;
}

export function ScannerHeader({ title, subtitle, isTorchOn, onToggleTorch }: ScannerHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton icon="close" variant="heroSecondary" accessibilityLabel="Close" onPress={() => navigation.goBack()} />
      <View style={styles.column}>
        <Text role="heading" variant="heading" color="onHero" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="onHeroMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon={isTorchOn ? 'flash' : 'flash-off-outline'}
        variant={isTorchOn ? 'heroPrimary' : 'heroSecondary'}
        accessibilityLabel={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
        onPress={onToggleTorch}
      />
    </View>
  );
}

interface ShutterBarProps {
  leading: ReactNode;
  trailing: ReactNode;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterBar({ leading, trailing, ...shutterProps }: ShutterBarProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.column}>{leading}</View>
      <Touchable {...shutterProps} accessibilityLabel="Take photo" style={styles.shutter}>
        <View style={styles.shutterCenter} />
      </Touchable>
      <View style={styles.column}>{trailing}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  column: { flex: 1, alignItems: 'center' },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onHero,
  },
  shutterCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onHero },
}));
