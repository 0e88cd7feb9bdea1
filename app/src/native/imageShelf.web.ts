import type { ImageShelf } from '../sync';

const STORE = 'images';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('outbox', 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    opening.onsuccess = () => resolve(opening.result);
    opening.onerror = () => reject(opening.error);
  });
}

async function transact<Result>(act: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  const database = await openDatabase();
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(STORE, 'readwrite');
    const request = act(transaction.objectStore(STORE));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

async function read(id: string): Promise<Blob> {
  const blob: unknown = await transact((store) => store.get(id));
  if (!(blob instanceof Blob)) throw new Error(`No image is kept under ${id}`);
  return blob;
}

export const imageShelf: ImageShelf = {
  read,
  locate: async (id) => URL.createObjectURL(await read(id)),
  drop: (id) => transact((store) => store.delete(id)),
  async keep(id, { uri }) {
    const blob = await (await fetch(uri)).blob();
    await transact((store) => store.put(blob, id));
  },
};
