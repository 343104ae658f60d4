import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { PhotoPickResult, PhotoSource } from './types';

const MAX_EDGE_PX = 1024;
const JPEG_QUALITY = 0.7;

type ReleaseFile = (uri: string) => void;

/** Re-encoding drops the EXIF block, and with it the location. */
async function encodePhoto(asset: ImagePickerAsset, releaseFile: ReleaseFile): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_EDGE_PX)
    context.resize(asset.width > asset.height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  const image = await context.renderAsync();
  const { uri, base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  releaseFile(uri);
  if (!base64) throw new Error('saveAsync returned no base64 data');
  return base64;
}

/** `releaseFile` receives each temporary copy once it is no longer needed. */
export async function pickResizedPhoto(
  source: PhotoSource,
  releaseFile: ReleaseFile,
): Promise<PhotoPickResult> {
  // The system's photo picker needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    return { status: 'denied' };
  try {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const [asset] = (await launchPicker({ mediaTypes: ['images'] })).assets ?? [];
    if (!asset) return { status: 'cancelled' };
    const jpegBase64 = await encodePhoto(asset, releaseFile).finally(() => releaseFile(asset.uri));
    return { status: 'picked', jpegBase64 };
  } catch {
    return { status: 'failed' };
  }
}
