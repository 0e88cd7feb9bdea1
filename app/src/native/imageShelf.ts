import { Directory, File, Paths } from 'expo-file-system';
import type { ImageShelf } from '../sync';

// The system empties the picker's cache folder at will, and iOS moves the app's folders at each update,
// so images are copied to the documents folder and found again by id.
const folder = (): Directory => new Directory(Paths.document, 'outbox');

async function locate(id: string): Promise<string> {
  const file = new File(folder(), id);
  if (!file.exists) throw new Error(`No image is kept under ${id}`);
  return file.uri;
}

export const imageShelf: ImageShelf = {
  locate,
  read: async (id, type) => ({ uri: await locate(id), name: 'image', type }),
  async keep(id, { uri }) {
    folder().create({ idempotent: true });
    await new File(uri).copy(new File(folder(), id));
  },
  async drop(id) {
    const file = new File(folder(), id);
    if (file.exists) file.delete();
  },
};
