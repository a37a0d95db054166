import { useMutation } from '@tanstack/react-query';
import { pickMedia, type PickedMediaType, type PickResult } from '@/capture/mediaPicker';
import type { SheetStateProps } from '@/components/common/Sheet';
import { showErrorToast, showToast } from '@/stores/toast';

interface MediaPicker {
  openPicker: (type: PickedMediaType) => void;
  /** The type of the file that is being chosen or processed, otherwise null. */
  pendingType: PickedMediaType | null;
  /** The state of the sheet that explains a denied photo permission. */
  permissionSheet: SheetStateProps;
}

/** A refused file and a rejection of onPick are reported in a toast. */
export function useMediaPicker(onPick: (uri: string, type: PickedMediaType) => Promise<void> | void): MediaPicker {
  const { mutate, isPending, variables, data, reset } = useMutation({
    mutationFn: async (type: PickedMediaType) => {
      const result = await pickMedia(type).catch((): PickResult => ({
        status: 'refused',
        message: `Couldn't open that ${type}. Try another one.`,
      }));
      if (result.status === 'refused') showToast(result.message);
      if (result.status === 'picked') await onPick(result.uri, type);
      return result.status;
    },
    onError: showErrorToast,
  });
  return {
    openPicker: mutate,
    pendingType: isPending ? variables : null,
    permissionSheet: { isOpen: data === 'denied', onClose: reset },
  };
}
