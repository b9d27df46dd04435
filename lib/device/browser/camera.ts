import { JPEG_QUALITY, keptSize } from '../common';
import type { Camera } from '../device';

/** Closes `bitmap`, and returns a copy at half its size. */
async function halveBitmap(bitmap: ImageBitmap): Promise<ImageBitmap> {
  const half = await createImageBitmap(bitmap, {
    resizeWidth: Math.ceil(bitmap.width / 2),
    resizeHeight: Math.ceil(bitmap.height / 2),
  });
  bitmap.close();
  return half;
}

// expo-image-manipulator's web build resamples in JavaScript, which takes seconds a photo.
async function resizePhoto(file: File): Promise<Uint8Array<ArrayBuffer>> {
  let bitmap = await createImageBitmap(file);
  try {
    const { width, height } = keptSize(bitmap);
    // Halving avoids aliasing. imageSmoothingQuality would too, but Chromium then caches 130 MB.
    for (let scale = bitmap.width / width; scale > 2; scale /= 2) {
      bitmap = await halveBitmap(bitmap);
    }
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error(`No 2D context for a canvas of ${width}×${height} px`);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return new Uint8Array(await jpeg.arrayBuffer());
  } finally {
    bitmap.close();
  }
}

export const camera: Camera = {
  // A browser that cannot be asked about the camera lets the picker decide.
  isAllowed: () =>
    navigator.permissions.query({ name: 'camera' }).then(
      // Over plain http the answer is always "denied", yet the picker still opens the camera.
      ({ state }) => state !== 'denied' || !isSecureContext,
      () => true,
    ),
  // expo-image-picker's web build drops the whole choice when one file is not an image.
  pick: (source, most) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: source === 'gallery' && most > 1,
        hidden: true,
      });
      if (source === 'camera') input.setAttribute('capture', 'environment');
      input.onchange = input.oncancel = () => {
        resolve(Array.from(input.files ?? [], (file) => () => resizePhoto(file)));
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),
};
