import { homedir } from 'node:os';
import path from 'node:path';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

/** A fault that the operator can mend, shown as one line with no stack. */
export class OperatorError extends Error {}

export interface Config {
  port: number;
  host: string;
  publicUrl: string | undefined;
  tls: { certFile: string; keyFile: string } | undefined;
  /** True trusts the one proxy that connects; a list names the proxies' addresses or ranges. */
  trustProxy: boolean | string[];
  dataDir: string;
  databaseUrl: string | undefined;
  secretKey: string | undefined;
  setupCode: string | undefined;
  modelsDir: string;
  modelDownloads: boolean;
  modelHubUrl: string;
  llm: { url: string; model: string | undefined; apiKey: string | undefined } | undefined;
  translator: 'builtin' | 'llm';
  privateHosts: string[];
  metaApiUrl: string;
  instagramApiUrl: string;
  telegramApiUrl: string;
  logLevel: string;
  /** How long a stop waits for answers to sends that are under way. */
  sendGraceMs: number;
  /** Holds the web build in `web/`, and `widget.js`. */
  assetsDir: string;
}

const text = z.string().optional();
/** A shell expands `~`, but a quoted value or an environment file leaves it as it is. */
const filePath = z.string().overwrite((given) => given.replace(/^~(?=$|\/)/, homedir));
const webAddress = z
  .url({ protocol: /^https?$/, error: 'must start with http:// or https://' })
  .transform((url) => url.replace(/\/+$/, ''));
const commaList = z.string().transform((list) =>
  list
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean),
);
const isBareHost = (host: string): boolean => ipaddr.IPv6.isValid(host) || !/[:/*]/.test(host);
const unbracketed = (host: string): string => host.replace(/^\[(.*)\]$/, '$1');
const isAddressOrRange = (entry: string): boolean =>
  ipaddr.isValidCIDR(entry) || (/[.:]/.test(entry) && ipaddr.isValid(entry));

function oneOf<const Choice extends string>(...choices: [Choice, ...Choice[]]): z.ZodType<Choice> {
  return z
    .string()
    .toLowerCase()
    .pipe(z.enum(choices, `must be one of ${choices.join(', ')}`))
    .prefault(choices[0]);
}

const SECRETS = ['SECRET_KEY', 'SETUP_CODE', 'LLM_API_KEY'];
const PORT_RULE = 'must be a number from 0 to 65535';
const PROXY_RULE = "must be true, false or the proxies' IP addresses";

const environmentSchema = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(3000),
  HOST: z
    .string()
    .overwrite(unbracketed)
    .refine(isBareHost, 'must be a name or IP address alone, with the port in PORT')
    .default('127.0.0.1'),
  PUBLIC_URL: webAddress
    .refine((url) => URL.parse(url)?.pathname === '/', 'must have no path, as in https://crm.example.com')
    .optional(),
  TLS_CERT: filePath.optional(),
  TLS_KEY: filePath.optional(),
  TRUST_PROXY: z
    .union([z.stringbool(), commaList.refine((list) => list.every(isAddressOrRange), PROXY_RULE)], PROXY_RULE)
    .default(false),
  DATA_DIR: filePath.default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SECRET_KEY: z.string().min(32, 'must have 32 or more characters').optional(),
  SETUP_CODE: text,
  XDG_CACHE_HOME: z.string().default(path.join(homedir(), '.cache')),
  MODELS_DIR: filePath.optional(),
  MODEL_DOWNLOADS: z.stringbool('must be on or off').default(true),
  HF_ENDPOINT: webAddress.default('https://huggingface.co'),
  LLM_URL: webAddress.optional(),
  LLM_MODEL: text,
  LLM_API_KEY: text,
  TRANSLATOR: oneOf('builtin', 'llm'),
  PRIVATE_HOSTS: commaList
    .refine(
      (list) => list.map(unbracketed).every(isBareHost),
      'must list names or IP addresses alone, with no http://, port, range or wildcard',
    )
    .default([]),
  META_API_URL: webAddress.default('https://graph.facebook.com'),
  INSTAGRAM_API_URL: webAddress.default('https://graph.instagram.com'),
  TELEGRAM_API_URL: webAddress.default('https://api.telegram.org'),
  LOG_LEVEL: oneOf('info', 'debug', 'warn', 'error', 'silent'),
});

/** Some readers of environment files, Docker's among them, keep the quotes around a value. */
function requireUnquoted(name: string, value = ''): void {
  if (name in environmentSchema.shape && !SECRETS.includes(name) && /^(["']).*\1$/.test(value))
    throw new OperatorError(`${name} has quotes as part of its value: remove them`);
}

export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined] as const);
  for (const [name, value] of given) requireUnquoted(name, value);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (!env) throw new OperatorError(error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('; '));
  if (Boolean(env.TLS_CERT) !== Boolean(env.TLS_KEY))
    throw new OperatorError('Set both TLS_CERT and TLS_KEY, or neither');
  if (env.TRANSLATOR === 'llm' && !env.LLM_URL) throw new OperatorError('TRANSLATOR=llm needs LLM_URL');

  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    tls: env.TLS_CERT && env.TLS_KEY ? { certFile: env.TLS_CERT, keyFile: env.TLS_KEY } : undefined,
    trustProxy: env.TRUST_PROXY,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    secretKey: env.SECRET_KEY,
    setupCode: env.SETUP_CODE,
    modelsDir: path.resolve(env.MODELS_DIR ?? path.join(env.XDG_CACHE_HOME, 'live-chat-crm', 'models')),
    modelDownloads: env.MODEL_DOWNLOADS,
    modelHubUrl: env.HF_ENDPOINT,
    llm: env.LLM_URL ? { url: env.LLM_URL, model: env.LLM_MODEL, apiKey: env.LLM_API_KEY } : undefined,
    translator: env.TRANSLATOR,
    privateHosts: env.PRIVATE_HOSTS,
    metaApiUrl: env.META_API_URL,
    instagramApiUrl: env.INSTAGRAM_API_URL,
    telegramApiUrl: env.TELEGRAM_API_URL,
    logLevel: env.LOG_LEVEL,
    sendGraceMs: 5000,
    assetsDir: import.meta.dirname,
  };
}
