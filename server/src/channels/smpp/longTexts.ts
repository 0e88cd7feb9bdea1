import { MINUTE } from '../../clock';
import type { SmsPartRow } from '../../db/tables';
import type { Tx } from '../../db/tx';
import type { Services } from '../../services';
import { Worker } from '../../worker';
import type { Link } from '../transport';
import type { SmppAddress } from './addresses';
import { storeText } from './storeText';
import { decodeText, type Alphabet, type CodedText } from './textCoding';
import type { PartPlace } from './userData';

/** How long after its latest part a text waits for the rest. */
export const PARTS_WAIT_MS = 3 * MINUTE;
const GAP = ' […] ';

/** What the parts of one text share. A phone counts its references up, and starts again after 255. */
type TextKey = [from: SmppAddress, to: string, ref: number, total: number];

/** Neighbours are decoded together, since a phone may cut a text in the middle of an emoji. */
function joinParts(parts: SmsPartRow[], total: number): string {
  const runs: (CodedText | typeof GAP)[] = [];
  for (let number = 1; number <= total; number += 1) {
    const part = parts.find(({ partNumber }) => partNumber === number);
    const last = runs.at(-1);
    if (!part) {
      if (last !== GAP) runs.push(GAP);
      continue;
    }
    const bytes = Buffer.from(part.content, 'base64');
    if (last !== GAP && last?.alphabet === part.alphabet) last.bytes = Buffer.concat([last.bytes, bytes]);
    else runs.push({ alphabet: part.alphabet as Alphabet, bytes });
  }
  return runs.map((run) => (run === GAP ? run : decodeText(run))).join('');
}

/** Keeps the parts of long texts until they are all there, or have been waited for long enough. */
export class LongTexts {
  private readonly worker: Worker;
  private readonly startedAt: number;

  constructor(
    private readonly services: Services,
    private readonly link: Link,
  ) {
    this.startedAt = services.clock.now();
    this.worker = new Worker('long texts', services, () => this.showOverdue());
    this.worker.wake();
  }

  async addPart(tx: Tx, from: SmppAddress, to: string, place: PartPlace, text: CodedText): Promise<void> {
    const textKey = JSON.stringify([from, to, place.ref, place.total] satisfies TextKey);
    const content = text.bytes.toString('base64');
    const earlier = await this.readParts(tx, textKey);
    const twin = earlier.find(({ partNumber }) => partNumber === place.number);
    if (twin?.content === content) return;
    // The reference has been used again, so the earlier text will get no more parts.
    if (twin) await this.show(tx, textKey);

    const part = { textKey, partNumber: place.number, alphabet: text.alphabet, content, receivedAt: tx.now };
    await tx.db
      .insertInto('smsParts')
      .values({ ...part, channelId: this.link.id })
      .execute();
    if (!twin && earlier.length + 1 === place.total) await this.show(tx, textKey);
    else tx.afterCommit(this.worker.wake);
  }

  stop(): Promise<void> {
    return this.worker.stop();
  }

  private readParts({ db }: Tx, textKey: string): Promise<SmsPartRow[]> {
    return db
      .selectFrom('smsParts')
      .selectAll()
      .where('channelId', '=', this.link.id)
      .where('textKey', '=', textKey)
      .execute();
  }

  private async show(tx: Tx, textKey: string): Promise<void> {
    const parts = await this.readParts(tx, textKey);
    if (parts.length === 0) return;
    const [from, , , total] = JSON.parse(textKey) as TextKey;
    await tx.db.deleteFrom('smsParts').where('channelId', '=', this.link.id).where('textKey', '=', textKey).execute();
    const text = joinParts(parts, total);
    await storeText(this.services, tx, this.link, from, parts.length < total ? text.trim() : text);
  }

  private async showOverdue(): Promise<number | null> {
    const { database, clock } = this.services;
    const oldest = await database.read
      .selectFrom('smsParts')
      .select((row) => ['textKey', row.fn.max('receivedAt').as('lastPartAt')])
      .where('channelId', '=', this.link.id)
      .groupBy('textKey')
      .orderBy('lastPartAt')
      .limit(1)
      .executeTakeFirst();
    if (!oldest) return null;
    // While the server was down the provider kept the other parts, so the wait begins again.
    const dueAt = Math.max(oldest.lastPartAt, this.startedAt) + PARTS_WAIT_MS;
    if (dueAt <= clock.now()) await database.write(this.link.workspaceId, (tx) => this.show(tx, oldest.textKey));
    return dueAt;
  }
}
