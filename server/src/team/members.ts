import { tidyEmail, type User } from '@live-chat-crm/contract';
import { newId } from '../db/ids';
import { requireRoom } from '../db/requireRoom';
import type { Db, UserRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { ApiError, notFound } from '../http/apiError';
import type { MediaStore } from '../media/mediaStore';

const MOST_MEMBERS = 2000;

type NewMember = Pick<UserRow, 'email' | 'displayName' | 'role' | 'passwordHash'> & { translateLang?: string };

export function toUser(media: MediaStore, row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    avatarUrl: row.avatarHash && media.url({ hash: row.avatarHash, mime: 'image/jpeg' }),
    role: row.role,
    workspaceId: row.workspaceId,
    translateLang: row.translateLang,
    pushEnabled: row.pushEnabled === 1,
    availability: row.availability,
    pushTokens: [],
  };
}

/** The user as they see themselves, with their devices' push tokens. */
export async function toOwnUser(db: Db, media: MediaStore, row: UserRow): Promise<User> {
  const devices = await db
    .selectFrom('sessions')
    .select('pushToken')
    .distinct()
    .where('userId', '=', row.id)
    .orderBy('pushToken')
    .execute();
  return { ...toUser(media, row), pushTokens: devices.flatMap(({ pushToken }) => pushToken ?? []) };
}

/** The member with this email, or else the last who had it. Release 0.1.0 stored emails with only their case changed. */
export async function findAccount(db: Db, typedEmail: string): Promise<UserRow | undefined> {
  const accounts = await db
    .selectFrom('users')
    .selectAll()
    .where('email', 'in', [tidyEmail(typedEmail), typedEmail.toLowerCase()])
    .orderBy('id', 'desc')
    .execute();
  return accounts.find(({ removedAt }) => removedAt === null) ?? accounts[0];
}

export async function findMemberByEmail(db: Db, typedEmail: string): Promise<UserRow | undefined> {
  const account = await findAccount(db, typedEmail);
  return account?.removedAt === null ? account : undefined;
}

export function findMember(db: Db, workspaceId: string, id: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('workspaceId', '=', workspaceId)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
}

export async function requireMember(db: Db, workspaceId: string, id: string): Promise<UserRow> {
  const member = await findMember(db, workspaceId, id);
  if (!member) throw notFound('The teammate');
  return member;
}

export function emailTaken(): ApiError {
  const message = 'This email already has an account';
  return new ApiError('conflict', message, { fields: { email: message } });
}

export async function requireFreeSeat({ db, workspaceId }: Tx): Promise<void> {
  const members = db.selectFrom('users').where('workspaceId', '=', workspaceId).where('removedAt', 'is', null);
  await requireRoom(members, MOST_MEMBERS, 'members');
}

export async function addMember(
  tx: Tx,
  { email, displayName, role, passwordHash, translateLang = 'en' }: NewMember,
): Promise<UserRow> {
  await requireFreeSeat(tx);
  const member = await tx.db
    .insertInto('users')
    .values({
      id: newId(),
      workspaceId: tx.workspaceId,
      email,
      displayName,
      role,
      passwordHash,
      translateLang,
      pushEnabled: 1,
      availability: 'online',
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!member) throw emailTaken();
  tx.emit('user.updated', member.id);
  return member;
}

export async function changeMember(tx: Tx, member: UserRow, changes: Partial<UserRow>): Promise<UserRow> {
  tx.emit('user.updated', member.id);
  return tx.db
    .updateTable('users')
    .set({ role: member.role, ...changes })
    .where('id', '=', member.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
