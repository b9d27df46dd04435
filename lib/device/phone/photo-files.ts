import { File, Paths } from 'expo-file-system';
import type { LocalStore } from '../device';

/** Found afresh each time, because iOS moves the documents folder when the app is updated. */
function fileOf(name: string): File {
  return new File(Paths.document, 'photos', name);
}

export const photoFiles: Omit<LocalStore, 'read' | 'list' | 'update'> = {
  writePhoto: async (name, jpeg) => {
    const file = fileOf(name);
    file.create({ intermediates: true, overwrite: true });
    file.write(jpeg);
  },
  openPhoto: async (name) => {
    const file = fileOf(name);
    if (!file.exists) throw new Error(`No photo is stored as ${name}`);
    return file;
  },
  photoUri: async (name) => fileOf(name).uri,
  removePhoto: async (name) => {
    const file = fileOf(name);
    if (file.exists) file.delete();
  },
};
