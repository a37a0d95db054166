import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SourceKind } from '@/api/generated';
import { OfflineBanner } from '@/components/common/Banner';
import { GroupLabel } from '@/components/common/GroupLabel';
import { Pill } from '@/components/common/Pill';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { FREE_SOURCES, PREMIUM_SOURCES } from '@/domain/capture/sources';
import { formatCount } from '@/domain/formatting';
import { useIsPremium, usePlans } from '@/hooks/useBilling';
import { useStartMediaCapture } from '@/hooks/useCaptures';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMediaPicker } from '@/hooks/useMediaPicker';
import { sizes, spacing } from '@/styles/theme';
import { PhotoPermissionSheet } from './PermissionDenied';
import { SourceTile } from './SourceTile';

function TrialPill(): ReactNode {
  const trialDays = usePlans().data?.[0]?.trialDays ?? 0;
  return trialDays > 0 && <Pill tone="accentSoft" label={`${formatCount(trialDays, 'day')} free`} />;
}

export function CaptureSheet({ isOpen, onClose, cookbookId }: SheetStateProps & { cookbookId?: string }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const mediaCapture = useStartMediaCapture();
  const picker = useMediaPicker((uri, kind) =>
    mediaCapture.mutate({ job: { kind, cookbook_id: cookbookId }, fileUris: [uri] }, { onSuccess: onClose }),
  );
  const pendingKind = mediaCapture.isPending ? mediaCapture.variables.job.kind : picker.pendingType;

  function isLocked(kind: SourceKind): boolean {
    return !isPremium && PREMIUM_SOURCES.includes(kind);
  }

  function openSource(kind: SourceKind): void {
    if (!isLocked(kind) && (kind === 'photo' || kind === 'video')) return picker.openPicker(kind);
    onClose();
    if (isLocked(kind)) navigation.navigate('Paywall');
    else if (kind === 'link') navigation.navigate('LinkCapture', { cookbookId });
    else if (kind === 'voice') navigation.navigate('VoiceCapture', { cookbookId });
    else if (kind === 'card' || kind === 'scan') navigation.navigate('CameraCapture', { kind, cookbookId });
    else navigation.navigate('Editor', { mode: 'new', cookbookId });
  }

  function renderTile(kind: SourceKind): ReactNode {
    return (
      <SourceTile
        key={kind}
        kind={kind}
        isLocked={isLocked(kind)}
        isLoading={pendingKind === kind}
        disabled={pendingKind !== null || (!isOnline && kind !== 'manual')}
        onPress={() => openSource(kind)}
      />
    );
  }

  return (
    <>
      <Sheet isOpen={isOpen && !picker.permissionSheet.isOpen} onClose={onClose} title="Add a recipe">
        <OfflineBanner message="You can still type a recipe with Manual." />
        <View style={styles.grid}>{FREE_SOURCES.map(renderTile)}</View>
        <GroupLabel label="With Kinspoon Plus" trailing={!isPremium && <TrialPill />} style={styles.groupLabel} />
        <View style={styles.grid}>{PREMIUM_SOURCES.map(renderTile)}</View>
      </Sheet>
      <PhotoPermissionSheet {...picker.permissionSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  groupLabel: { minHeight: sizes.pill, marginTop: spacing.sm },
});
