import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Config } from './config';

export const KEY_FILE = 'secret.key';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Compares in constant time, whatever the lengths. */
export function secretsMatch(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(sha256(given)), Buffer.from(sha256(expected)));
}

export function loadSecretKey({ secretKey, dataDir }: Config): string {
  if (secretKey) return secretKey;
  const file = path.join(dataDir, KEY_FILE);
  if (!existsSync(file)) {
    // Linking a finished file lets nodes that start together agree on one whole key.
    const draft = `${file}.${randomToken()}`;
    writeFileSync(draft, randomToken(), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file, 'utf8').trim();
}

/** Encrypts and signs with keys derived from the installation's secret. */
export class Keyring {
  private readonly sealingKey: Buffer;
  private readonly signingKey: Buffer;

  constructor(secret: string) {
    this.sealingKey = Buffer.from(hkdfSync('sha256', secret, '', 'seal', 32));
    this.signingKey = Buffer.from(hkdfSync('sha256', secret, '', 'sign', 32));
  }

  seal(plain: string): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.sealingKey, iv);
    return Buffer.concat([iv, cipher.update(plain, 'utf8'), cipher.final(), cipher.getAuthTag()]).toString('base64');
  }

  /** Null when another key sealed it. */
  unseal(sealed: string): string | null {
    const bytes = Buffer.from(sealed, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', this.sealingKey, bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    try {
      return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]).toString();
    } catch {
      return null;
    }
  }

  /** Start with a word for the purpose, so that one kind of signature never passes for another. */
  sign(...parts: (string | number)[]): string {
    return createHmac('sha256', this.signingKey).update(JSON.stringify(parts)).digest('base64url');
  }
}
