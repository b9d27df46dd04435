import sharp from 'sharp';

export function plainPhoto({ width = 320, height = 240, colour = '#3a6ea5' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

/** How far a camera's sensor is turned from upright, by EXIF orientation. */
const SENSOR_TURN = { 1: 0, 3: 180, 6: 270, 8: 90 };

/** A picture whose top left corner is red when upright, stored turned as a camera would store it. */
export async function turnedPhoto(orientation: 1 | 3 | 6 | 8, width: number, height: number) {
  const corner = await plainPhoto({ width: width / 2, height: height / 2, colour: 'red' });
  const upright = await sharp(await plainPhoto({ width, height, colour: 'blue' }))
    .composite([{ input: corner, left: 0, top: 0 }])
    .toBuffer();
  return sharp(upright).rotate(SENSOR_TURN[orientation]).withMetadata({ orientation }).toBuffer();
}

/** Reads the stored pixels, ignoring any orientation tag. */
export async function describePhoto(bytes: Buffer) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, redAtTopLeft: data[0] > 200 && data[2] < 60 };
}
