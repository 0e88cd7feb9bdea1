import { createHmac } from 'node:crypto';
import { bytesOf, HttpProvider, type Call, type Reply } from '../../testing/httpProvider';
import { download } from '../../testing/pictures';

export const ACCOUNT_IDS = { whatsapp: '100000000000001', messenger: '200000000000002', instagram: '300000000000003' };
export type MetaType = keyof typeof ACCOUNT_IDS;
export const ACCESS_TOKEN = 'EAAG-access-token';
export const APP_SECRET = '0123456789abcdef0123456789abcdef';
/** Other ids that a dashboard shows: the business account's, the Page's user name, and the app-scoped id. */
export const LOOKALIKE_IDS = { whatsapp: '900000000000009', messenger: 'acme-shop', instagram: '28000000000000004' };
const BUSINESS_COUNTRY_CODE = '91';

export interface Sent {
  id: string;
  to: string;
  text: string;
  image?: Buffer;
  /** What the sender asked to have handed back. */
  ref?: string;
}

export function graphError(code: number, { status = 400, subcode = 0, message = `Error ${code}` } = {}): Reply {
  return { status, json: { error: { message, type: 'OAuthException', code, error_subcode: subcode || undefined } } };
}

const invalid = (message: string) => graphError(100, { message });

/** Meta's Graph API for one account, with its documented limits and errors. */
export class GraphStandIn extends HttpProvider {
  token = ACCESS_TOKEN;
  /** Instagram renews only a token that is a day old. */
  isTokenRenewable = false;
  readonly sent: Sent[] = [];
  /** Served at /files/<id>. WhatsApp's need the token. */
  readonly files = new Map<string, { file: Buffer; mime: string }>();
  readonly profiles = new Map<string, Record<string, string>>();

  constructor(readonly type: MetaType) {
    super();
  }

  protected async answer(call: Call) {
    const { pathname, searchParams } = call.url;
    const [, prefix, node = '', edge] = pathname.split('/');
    const isSigned = call.token === this.token;
    if (prefix === 'files')
      return ((isSigned || this.type !== 'whatsapp') && this.files.get(node)) || { status: 404, json: {} };
    if (!isSigned) return graphError(190, { status: 401, message: `Malformed access token ${call.token}` });
    if (prefix === 'refresh_access_token') return this.renew(searchParams);
    if (prefix !== 'v26.0') return invalid('Unknown path components');
    const proof = searchParams.get('appsecret_proof');
    if (proof && proof !== createHmac('sha256', APP_SECRET).update(this.token).digest('hex'))
      return invalid('Invalid appsecret_proof provided in the API argument');
    if (call.method === 'GET') return this.read(node, searchParams.get('fields'));

    if (!this.isAccount(node)) return graphError(100, { subcode: 33 });
    if (edge === 'messages') return this.take(call.body);
    if (this.type === 'whatsapp') return edge === 'media' ? this.upload(call.body) : invalid('Unknown edge');
    return edge === 'subscribed_apps' && searchParams.has('subscribed_fields')
      ? { json: { success: true } }
      : invalid('Unknown edge');
  }

  private renew(query: URLSearchParams) {
    const isWellFormed = query.get('grant_type') === 'ig_refresh_token' && query.get('access_token') === this.token;
    if (!isWellFormed || !this.isTokenRenewable) return invalid('The token cannot be refreshed yet');
    this.token += '-renewed';
    return { json: { access_token: this.token, token_type: 'bearer', expires_in: 5_183_944 } };
  }

  private isAccount(id: string) {
    return id === ACCOUNT_IDS[this.type] || (this.type !== 'whatsapp' && id === LOOKALIKE_IDS[this.type]);
  }

  private read(id: string, fields: string | null) {
    const own = ACCOUNT_IDS[this.type];
    if (this.isAccount(id))
      return { json: this.type === 'instagram' ? { id: LOOKALIKE_IDS.instagram, user_id: own } : { id: own } };
    if (id === LOOKALIKE_IDS.whatsapp)
      return fields?.includes('display_phone_number')
        ? invalid('(#100) Tried accessing nonexisting field (display_phone_number)')
        : { json: { id } };
    if (this.files.has(id)) return { json: { id, url: `${this.url}/files/${id}` } };
    const profile = this.profiles.get(id);
    if (!profile) return graphError(100, { subcode: 33 });
    const isKnown = fields === (this.type === 'instagram' ? 'name,username' : 'first_name,last_name');
    return isKnown ? { json: profile } : invalid('Tried accessing nonexisting field');
  }

  private async upload({ file, type, messaging_product }: any) {
    if (messaging_product !== 'whatsapp' || !/^image\/(jpeg|png)$/.test(file?.type) || type !== file.type)
      return invalid('Param file must be a file with one of the supported types');
    if (file.size > 5 * 1024 * 1024) return graphError(131053);
    const id = `upload${this.files.size}`;
    this.files.set(id, { file: await bytesOf(file), mime: type });
    return { json: { id } };
  }

  private async take(body: any) {
    const isWhatsapp = this.type === 'whatsapp';
    if (this.behaviour === 'refusing') return graphError(isWhatsapp ? 131026 : 551);
    if (this.behaviour === 'down') return graphError(isWhatsapp ? 131016 : 2, { status: 503 });
    const message = isWhatsapp ? this.checkWhatsapp(body) : await this.checkMessaging(body);
    if (typeof message === 'string') return invalid(message);
    const id = `sent.${this.sent.length}`;
    this.sent.push({ ...message, id });
    return this.acknowledge(isWhatsapp ? { messages: [{ id }] } : { recipient_id: message.to, message_id: id });
  }

  private checkWhatsapp({ messaging_product, to, recipient, type, text, image, biz_opaque_callback_data: ref }: any) {
    if (messaging_product !== 'whatsapp') return 'messaging_product is required';
    if (!(to ? /^\+?\d+$/.test(to) : /^[A-Z]{2}\.\w+$/.test(recipient))) return 'Wrong to or recipient';
    // As Meta documents for a number without its plus.
    const number = to && (to.startsWith('+') ? to.slice(1) : BUSINESS_COUNTRY_CODE + to);
    const address = { to: number ?? recipient, ref };
    if (type === 'text')
      return text.body.trim() && text.body.length <= 4096 ? { ...address, text: text.body } : 'Wrong text length';
    if (!this.files.has(image?.id) || image.caption?.length > 1024) return 'Wrong image or caption';
    return { ...address, text: image.caption ?? '', image: this.files.get(image.id)!.file };
  }

  private async checkMessaging({ recipient, messaging_type, tag, message }: any) {
    const { text, attachment, metadata: ref } = message;
    if (typeof recipient.id !== 'string') return 'recipient[id] must be a string';
    if (messaging_type !== (tag ? 'MESSAGE_TAG' : 'RESPONSE') || (tag && tag !== 'HUMAN_AGENT')) return 'Wrong tag';
    if (attachment) {
      if (text !== undefined) return 'Only one of text and attachment can be set';
      const image = await download(attachment.payload.url);
      return image.length <= 8 * 1024 * 1024 ? { to: recipient.id, text: '', image, ref } : 'The image is too large';
    }
    const fits = this.type === 'instagram' ? Buffer.byteLength(text) <= 1000 : text.length <= 2000;
    return text.trim() && fits ? { to: recipient.id, text, ref } : 'Wrong text length';
  }
}
