import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { checkPhotoLimits, checkVideoLimits } from '@/domain/capture/sources';

const MAX_IMAGE_EDGE = 4096;
const JPEG_QUALITY = 0.92;

export type PickedMediaType = 'photo' | 'video';

export type PickResult =
  { status: 'picked'; uri: string } | { status: 'refused'; message: string } | { status: 'cancelled' | 'denied' };

/** The server does not read HEIC, which is the default format of iPhone photos. */
async function convertToJpeg({ uri, width, height }: { uri: string; width: number; height: number }): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_IMAGE_EDGE) {
    context.resize(width > height ? { width: MAX_IMAGE_EDGE } : { height: MAX_IMAGE_EDGE });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

/** Rejects when the chosen file cannot be read. */
export async function pickMedia(type: PickedMediaType): Promise<PickResult> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return { status: 'denied' };

  const isPhoto = type === 'photo';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: isPhoto ? 'images' : 'videos',
    shouldDownloadFromNetwork: true,
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const message = isPhoto ? checkPhotoLimits(asset) : checkVideoLimits(asset);
  if (message) return { status: 'refused', message };
  return { status: 'picked', uri: isPhoto ? await convertToJpeg(asset) : asset.uri };
}
