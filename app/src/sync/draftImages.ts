import { z } from 'zod';
import type { AccountStorage } from './accountStorage';
import type { Device, LocalImage } from './ports';
import { withValue } from './records';
import type { Replica } from './replica';
import { oneAtATime } from './turns';

const PREFIX = 'draftImage|';

/** `id` names its bytes on the shelf. */
const storedImageSchema = z.object({ id: z.string(), mimeType: z.string(), width: z.number(), height: z.number() });

/** The image attached in each conversation and not yet sent. One that cannot be stored lasts while the app runs. */
export class DraftImages {
  private readonly replica: Replica;
  private readonly storage: AccountStorage;
  private readonly device: Device;
  private readonly inTurn = oneAtATime();

  constructor(replica: Replica, storage: AccountStorage, device: Device) {
    this.replica = replica;
    this.storage = storage;
    this.device = device;
  }

  async restore(): Promise<void> {
    await Promise.allSettled((await this.storage.keys(PREFIX)).map((key) => this.follow(key)));
  }

  /** Shows what is stored under a key, which another tab may have changed. */
  async follow(key: string): Promise<void> {
    if (!key.startsWith(PREFIX)) return;
    await this.inTurn(async () => {
      const stored = await this.read(key);
      this.show(key.slice(PREFIX.length), stored && { ...stored, uri: await this.device.images.locate(stored.id) });
    });
  }

  set(conversationId: string, image: LocalImage | undefined): void {
    this.show(conversationId, image);
    void this.inTurn(async () => {
      await this.erase(PREFIX + conversationId);
      if (image) await this.store(PREFIX + conversationId, image);
    });
  }

  /** Takes the image out at once, and puts it back if `queue` fails. Its file stays for `queue` to copy. */
  async handOver(conversationId: string, queue: (image: LocalImage | undefined) => Promise<void>): Promise<void> {
    const image = this.replica.state.draftImages[conversationId];
    const queued = queue(image);
    if (!image) return queued;
    this.show(conversationId, undefined);
    void this.inTurn(() => queued.then(() => this.erase(PREFIX + conversationId)));
    await queued.catch((error: unknown) => {
      this.show(conversationId, this.replica.state.draftImages[conversationId] ?? image);
      throw error;
    });
  }

  /** Resolves once every change so far is stored. */
  settle(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  async eraseAll(): Promise<void> {
    await Promise.allSettled((await this.storage.keys(PREFIX)).map((key) => this.erase(key)));
  }

  private show(conversationId: string, image: LocalImage | undefined): void {
    this.replica.update(({ draftImages }) => ({ draftImages: withValue(draftImages, conversationId, image) }));
  }

  private async read(key: string): Promise<z.infer<typeof storedImageSchema> | undefined> {
    return storedImageSchema.safeParse(await this.storage.read(key)).data;
  }

  private async store(key: string, image: LocalImage): Promise<void> {
    const stored = storedImageSchema.parse({ ...image, id: this.device.newId() });
    try {
      await this.device.images.keep(stored.id, image);
      await this.storage.write(key, JSON.stringify(stored));
    } catch {
      await this.device.images.drop(stored.id);
    }
  }

  private async erase(key: string): Promise<void> {
    const stored = await this.read(key);
    if (!stored) return;
    await this.device.images.drop(stored.id);
    await this.storage.remove(key);
  }
}
