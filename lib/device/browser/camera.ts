import { JPEG_QUALITY, keptSize } from '../common';
import type { Camera } from '../device';

// expo-image-manipulator's web build resamples in JavaScript, which takes seconds a photo.
async function shrink(file: File): Promise<Uint8Array<ArrayBuffer>> {
  const upright = await createImageBitmap(file);
  try {
    const { width, height } = keptSize(upright);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser gave no canvas to draw on');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(upright, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return new Uint8Array(await jpeg.arrayBuffer());
  } finally {
    upright.close();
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
        resolve(Array.from(input.files ?? [], (file) => () => shrink(file)));
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),
};
