/** Renders the app's icons from assets/mark.svg. Run it with `npx tsx` after changing the mark. */
import sharp, { type Sharp } from 'sharp';
import { runCommand } from '@/backend/command';

const COBALT = '#0066FF';

function mark(size: number): Sharp {
  return sharp('assets/mark.svg').resize(size, size);
}

function onDisc(size: number): Sharp {
  const disc = `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="50%" fill="${COBALT}"/></svg>`;
  return mark(size).composite([{ input: Buffer.from(disc), blend: 'dest-over' }]);
}

runCommand(async () => {
  // Android masks an adaptive icon down to its middle two thirds.
  const margin = { top: 140, bottom: 140, left: 140, right: 140, background: 'transparent' };
  await mark(744).extend(margin).toFile('assets/adaptive-icon.png');
  await mark(1024).flatten({ background: COBALT }).toFile('assets/icon.png');
  await mark(264).toFile('assets/mark.png');
  await onDisc(512).toFile('assets/splash.png');
  await onDisc(64).toFile('assets/favicon.png');
});
