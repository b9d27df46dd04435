import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { runCommand } from '@/backend/command';
import { exportApp } from './expo';

const FOLDER = 'dist/web';

/** The server sends these copies as they are, so it spends nothing on compression. */
async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
}

runCommand(async () => {
  await exportApp(['web'], '/api', FOLDER, process.argv.slice(2));
  const names = await readdir(FOLDER, { recursive: true });
  await Promise.all(
    names
      .filter((name) => /\.(js|css|html|ttf)$/.test(name))
      .map((name) => compress(join(FOLDER, name))),
  );
});
