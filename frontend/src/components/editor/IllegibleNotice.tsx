import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OFFLINE_MESSAGE } from '@/api/errors';
import type { Recipe } from '@/api/generated';
import { CaptureRow } from '@/components/capture/CaptureRow';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { getImageNoun } from '@/domain/capture/originals';
import { useIsPremium } from '@/hooks/useBilling';
import { useCaptures } from '@/hooks/useCaptures';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles, radii, spacing } from '@/styles/theme';

export function IllegibleNotice({ draft }: { draft: Recipe }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const isOnline = useIsOnline();
  const voiceCapture = useCaptures().find(({ targetDraftId }) => targetDraftId === draft.id);
  if (voiceCapture) return <CaptureRow capture={voiceCapture} />;

  return (
    <View style={styles.notice}>
      <View accessible style={styles.texts}>
        <Text variant="small" font="semibold">
          {`We couldn't read this ${getImageNoun(draft)}`}
        </Text>
        <Text variant="caption" color="textMuted">
          Type it in below, or say it.
        </Text>
      </View>
      <Button
        label={isOnline ? 'Read aloud' : OFFLINE_MESSAGE}
        icon={isPremium ? 'mic-outline' : 'lock-closed'}
        variant="accent"
        isCompact
        disabled={!isOnline}
        onPress={() =>
          isPremium ? navigation.navigate('VoiceCapture', { draftId: draft.id }) : navigation.navigate('Paywall')
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.accentSoft,
  },
  texts: { flexGrow: 1, flexBasis: 120 },
}));
