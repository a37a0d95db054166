import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SOURCE_DETAILS } from '@/components/capture/sourceDetails';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Screen } from '@/components/common/Screen';
import { MAX_PAGE_COUNTS } from '@/domain/capture/sources';
import { formatCount } from '@/domain/formatting';
import { useStartMediaCapture } from '@/hooks/useCaptures';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useScannedPages } from '@/hooks/useScannedPages';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { showToast } from '@/stores/toast';
import { radii, spacing } from '@/styles/theme';
import { FrameGuide } from './FrameGuide';
import { PageSheet } from './PageSheet';
import { PageStrip } from './PageStrip';
import { ScannerHeader, ShutterBar } from './ScannerBars';

const guides = {
  card: { aspectRatio: 3 / 2, firstHint: 'Fit the card inside the frame', nextHint: 'More on the back? Turn it over' },
  scan: { aspectRatio: 3 / 4, firstHint: 'Fit the page inside the frame', nextHint: 'Add the next page, or tap Done' },
};

type ScanKind = keyof typeof guides;

function getHint(kind: ScanKind, pageCount: number, retakeIndex: number | null): string {
  if (retakeIndex !== null) return `Retaking page ${retakeIndex + 1}`;
  if (pageCount >= MAX_PAGE_COUNTS[kind]) return `That's all ${pageCount} pages. Tap Done`;
  return pageCount === 0 ? guides[kind].firstHint : guides[kind].nextHint;
}

export function PageScanner({ kind, cookbookId }: { kind: ScanKind; cookbookId?: string }): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const isFocused = useIsFocused();
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { pageUris, retakeIndex, addPhoto, setPageUris, setRetakeIndex } = useScannedPages();
  const { target: openPageIndex = 0, ...pageSheet } = useSheetTarget<number>();
  const capture = useStartMediaCapture();
  const pageCount = pageUris.length;
  const { confirmSheet, closeScreen } = useDiscardGuard(pageCount > 0);
  const isFull = pageCount >= MAX_PAGE_COUNTS[kind] && retakeIndex === null;

  async function takePhoto(): Promise<void> {
    setCameraState('capturing');
    void impactAsync();
    const photo = await cameraRef.current?.takePictureAsync({ quality: 0.9 }).catch(() => undefined);
    if (photo) addPhoto(photo.uri);
    else showToast("Couldn't take that photo. Try again.");
    setCameraState('ready');
  }

  function submitPages(): void {
    capture.mutate({ job: { kind, cookbook_id: cookbookId }, fileUris: pageUris }, { onSuccess: () => closeScreen() });
  }

  return (
    <Screen background="hero" hasLightStatusBar>
      <ScannerHeader
        title={SOURCE_DETAILS[kind].label}
        subtitle={`${pageCount > 0 ? `${pageCount} of` : 'Up to'} ${MAX_PAGE_COUNTS[kind]} pages`}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      />
      <View style={styles.preview}>
        {isFocused && (
          <CameraView
            ref={cameraRef}
            facing="back"
            enableTorch={isTorchOn}
            onCameraReady={() => setCameraState('ready')}
            onMountError={() => setCameraState('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
        <FrameGuide
          aspectRatio={guides[kind].aspectRatio}
          hint={
            cameraState === 'failed'
              ? "Couldn't start the camera. Close this screen and try again."
              : getHint(kind, pageCount, retakeIndex)
          }
        />
      </View>
      <PageStrip pageUris={pageUris} highlightedIndex={retakeIndex} onPress={pageSheet.open} />
      <ShutterBar
        disabled={cameraState !== 'ready' || isFull}
        onPress={takePhoto}
        leading={
          retakeIndex !== null && (
            <Button
              label="Cancel"
              accessibilityLabel="Cancel retake"
              variant="heroSecondary"
              isCompact
              onPress={() => setRetakeIndex(null)}
            />
          )
        }
        trailing={
          pageCount > 0 && (
            <Button
              label="Done"
              variant="heroPrimary"
              isCompact
              disabled={cameraState === 'capturing' || capture.isPending || capture.isSuccess}
              onPress={submitPages}
              style={styles.doneButton}
            />
          )
        }
      />
      <PageSheet
        isOpen={pageSheet.isOpen}
        onClose={pageSheet.close}
        pageUris={pageUris}
        pageIndex={openPageIndex}
        onRetake={() => setRetakeIndex(openPageIndex)}
        onChange={setPageUris}
      />
      <ConfirmSheet
        {...confirmSheet}
        title={`Discard ${formatCount(pageCount, 'page')}?`}
        message="To turn your scan into a recipe, go back and tap Done."
        confirmLabel="Discard"
        cancelLabel="Keep scanning"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    marginHorizontal: spacing.sm,
    marginTop: spacing.xs,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  doneButton: { minWidth: 88 },
});
