import { randomUUID } from 'node:crypto';
import { endpoints, type FlowStep } from '@live-chat-crm/contract';
import { eventually } from '../server/src/testing/eventually';
import type { Chat } from './history';
import type { Phones } from './phones';
import type { Provider } from './providers';
import type { Stage } from './stage';

const REGULARS_PER_PROVIDER = 4;
const FIRST_ADDRESS = 447_700_900_000;
const KEYWORD = 'catalogue';
const FLOW_TEXTS = ['Step one', 'Step two', 'Step three'];
/** An agent slows down when this many replies have not arrived, so that the run ends soon after its faults do. */
const LONG_QUEUE = 3;

/** Every inbound text starts with its writer's address. */
export function addressIn(text: string): string {
  return text.replace(/ .*/, '');
}

function isBehind({ replies, received }: Chat): boolean {
  return replies.length - replies.indexOf(received.at(-1) ?? '') > LONG_QUEUE;
}

/** Customers, agents and a flow. Regulars chat with an agent throughout; newcomers each start the flow. */
export class Traffic {
  readonly chats: Chat[] = [];
  private readonly actors: (() => Promise<void>)[] = [];

  constructor(
    private readonly stage: Stage,
    private readonly phones: Phones,
  ) {}

  async prepare(providers: Provider[]): Promise<void> {
    const steps = FLOW_TEXTS.flatMap((text): FlowStep[] => [
      { type: 'wait', seconds: 0.3 },
      { type: 'send', text },
    ]);
    await this.stage.admin.call(endpoints.createFlow, {
      body: { name: 'Catalogue', trigger: { type: 'keyword', keywords: [KEYWORD] }, stopOnReply: false, steps },
    });
    const regulars = providers.flatMap((provider) => Array<Provider>(REGULARS_PER_PROVIDER).fill(provider));
    await Promise.all(regulars.map((provider) => this.addRegular(provider)));
    for (const [index, provider] of providers.entries()) this.addNewcomers(provider, index);
  }

  /** Resolves once the storm is over and everything that was begun is acknowledged. */
  async run(): Promise<void> {
    await Promise.all(this.actors.map((act) => this.stage.whileStormy(act)));
  }

  private async addRegular(provider: Provider): Promise<void> {
    const { stage } = this;
    const chat = this.openChat(provider, []);
    const writing = stage.dice.fork(`customer ${chat.address}`);
    const replying = stage.dice.fork(`agent ${chat.address}`);
    await this.write(provider, chat, 'hello');
    const { id } = await eventually(async () =>
      (await stage.admin.inbox()).find(({ lastPreview }) => addressIn(lastPreview) === chat.address),
    );
    this.actors.push(
      () => writing.pauseUpTo(400).then(() => this.write(provider, chat, `says ${chat.written.length}`)),
      () => replying.pauseUpTo(isBehind(chat) ? 6000 : 1000).then(() => this.reply(chat, id)),
    );
  }

  private addNewcomers(provider: Provider, index: number): void {
    const dice = this.stage.dice.fork(`newcomers ${index}`);
    this.actors.push(async () => {
      await this.write(provider, this.openChat(provider, FLOW_TEXTS), KEYWORD);
      await dice.pauseUpTo(2000);
    });
  }

  private openChat({ name: provider, inboundIds, idempotent }: Provider, replies: string[]): Chat {
    const address = String(FIRST_ADDRESS + this.chats.length);
    const chat = {
      address,
      provider,
      inboundIds,
      idempotent,
      written: [],
      replies,
      thread: [],
      ...this.phones.of(address),
    };
    this.chats.push(chat);
    return chat;
  }

  private async write(provider: Provider, chat: Chat, words: string): Promise<void> {
    const text = `${chat.address} ${words}`;
    await provider.write(chat.address, text);
    chat.written.push(text);
  }

  private async reply({ replies }: Chat, id: string): Promise<void> {
    const body = { id: randomUUID(), text: `Reply ${replies.length}` };
    await this.stage.insist(() => this.stage.admin.attempt(endpoints.sendMessage, { params: { id }, body }));
    replies.push(body.text);
  }
}
