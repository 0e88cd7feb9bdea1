import { hash, verify } from '@node-rs/argon2';
import { randomToken } from '../keyring';

let decoyHash: Promise<string> | undefined;

/** Argon2id. Keyboards spell the same accented letter in more than one way, hence the normalising. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long for an unknown user as for a known one, so timing does not tell who has an account. */
export async function passwordMatches(password: string, passwordHash: string | undefined): Promise<boolean> {
  return verify(passwordHash ?? (await (decoyHash ??= hashPassword(randomToken()))), password.normalize('NFKC'));
}
