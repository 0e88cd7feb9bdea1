import { SmscStandIn } from '../server/src/channels/smpp/testing/smscStandIn';
import { connectSmpp } from '../server/src/channels/smpp/testing/startSms';
import { botError } from '../server/src/channels/telegram/testing/botApiStandIn';
import { connectTelegram, telegramMessage } from '../server/src/channels/telegram/testing/startTelegram';
import { GatewayStandIn } from '../server/src/testing/gatewayStandIn';
import type { Guarantees } from './history';
import type { Phones, Verdict } from './phones';
import type { Stage } from './stage';

/** One channel's far end. It turns the verdict of its phones on each send into its own protocol. */
export interface Provider extends Guarantees {
  name: string;
  /** A customer writes. Resolves once the provider has its acknowledgement, or keeps the message until it has. */
  write(address: string, text: string): Promise<void>;
}

const HTTP_STATUS: Record<Verdict, number> = { taken: 200, unanswered: 504, down: 503, refused: 403 };
/** "Message queue full" and "Invalid destination address". */
const SMPP_STATUS: Record<Verdict, number> = { taken: 0, unanswered: 0, down: 0x14, refused: 0x0b };

/** More than one poll brings, and little enough for the run to end soon after its faults do. */
const LONGEST_BACKLOG = 150;

/** Posts until it is acknowledged, at times twice at once. */
async function gateway(stage: Stage, phones: Phones): Promise<Provider> {
  const dice = stage.dice.fork('redelivery');
  const standIn = await GatewayStandIn.connect(stage, stage.admin, 'instagram');
  stage.installation.atEnd(() => standIn.close());
  standIn.answer = async ({ id, to, text }) => ({ status: HTTP_STATUS[await phones.offer(to, text, id)] });
  return {
    name: 'the gateway',
    inboundIds: true,
    idempotent: true,
    async write(address, text) {
      const post = (): Promise<void> => stage.insist(() => standIn.post({ id: text, from: { id: address }, text }));
      const isDoubled = dice.below(5) === 0;
      if (isDoubled) stage.count('Webhooks posted twice at once');
      await Promise.all([post(), isDoubled && post()]);
    },
  };
}

/** Is polled, and offers an update again until a later poll confirms it. */
async function telegram(stage: Stage, phones: Phones): Promise<Provider> {
  const dice = stage.dice.fork('polls');
  const standIn = stage.installation.telegram;
  let messageId = 0;
  await connectTelegram(stage.admin);
  standIn.intercept = async ({ url, body }) => {
    if (!url.pathname.endsWith('/sendMessage'))
      return stage.isStormy && dice.below(30) === 0 ? botError(502, 'Bad Gateway') : undefined;
    const verdict = await phones.offer(body.chat_id, body.text);
    return verdict === 'taken'
      ? { json: { ok: true, result: { message_id: ++messageId } } }
      : botError(HTTP_STATUS[verdict], verdict);
  };
  return {
    name: 'Telegram',
    inboundIds: true,
    idempotent: false,
    async write(address, text) {
      while (standIn.pending.length > LONGEST_BACKLOG) await stage.beforeRetry();
      await standIn.push({ message: telegramMessage(++messageId, text, Number(address)) });
    },
  };
}

/** Delivers a text again if it is refused, or the bind drops before the answer. */
async function smpp(stage: Stage, phones: Phones): Promise<Provider> {
  const smsc = await new SmscStandIn().listen();
  stage.installation.atEnd(() => smsc.close());
  await connectSmpp(stage.admin, smsc.port);
  smsc.beforeAnswer = async ({ destination_addr, short_message }) => {
    const verdict = await phones.offer(destination_addr, short_message.toString());
    if (verdict === 'unanswered') smsc.dropBind();
    return SMPP_STATUS[verdict];
  };
  return {
    name: 'SMPP',
    inboundIds: false,
    idempotent: false,
    async write(source_addr, text) {
      const deliver = (): Promise<number> => smsc.deliver(text, { source_addr }).catch(() => NaN);
      while ((await deliver()) !== 0) await stage.beforeRetry();
    },
  };
}

export const PROVIDERS = [gateway, telegram, smpp];
