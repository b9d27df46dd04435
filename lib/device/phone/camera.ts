import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { JPEG_QUALITY, keptSize } from '../common';
import type { Camera, PickedPhoto } from '../device';

/** The picker's copies are several megabytes each, and hold the place where they were taken. */
function discard(uri: string): void {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch (error) {
    console.warn(error);
  }
}

async function shrink(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(uri);
  // Bitmaps live outside the JavaScript heap, so the collector is in no hurry to free them.
  const held: { release: () => void }[] = [context];
  try {
    // The picker may report the size as stored, before turning, so the decoded image is measured.
    const upright = await context.renderAsync();
    held.push(upright);
    const small = await context.resize(keptSize(upright)).renderAsync();
    held.push(small);
    const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const jpeg = await new File(saved.uri).bytes();
    [uri, saved.uri].forEach(discard);
    return jpeg;
  } finally {
    for (const object of held) object.release();
  }
}

function photosOf(result: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (result.assets ?? []).map((asset) => () => shrink(asset.uri));
}

async function requestCameraPermission(): Promise<boolean> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return false;
  // Below API level 29, launchCameraAsync also requires WRITE_EXTERNAL_STORAGE.
  if (Platform.OS !== 'android' || Platform.Version >= 29) return true;
  return (await ImagePicker.requestMediaLibraryPermissionsAsync(true)).granted;
}

export const camera: Camera = {
  isAllowed: requestCameraPermission,
  pick: async (source, most) =>
    photosOf(
      source === 'camera'
        ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: most > 1,
            selectionLimit: most,
          }),
    ),
  recoverPicked: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? photosOf(result) : [];
  },
};
