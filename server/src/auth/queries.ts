import {
  sql,
  type ExpressionBuilder,
  type Expression,
  type Insertable,
  type Selectable,
  type SqlBool,
  type Updateable,
} from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection.ts';
import { sharedSelect } from '../database/sharedSelect.ts';
import type { Tables } from '../database/tables.ts';

type SignInCode = Selectable<Tables['signInCodes']>;

/** A phone that is signed in. */
export interface Device {
  id: string;
  accountId: string;
  timeZone: string;
}

const DEVICE_COLUMNS = ['id', 'accountId', 'timeZone'] as const;

export function lockSignInCode(
  transaction: DatabaseTransaction,
  email: string,
): Promise<SignInCode | undefined> {
  return transaction
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .forUpdate()
    .executeTakeFirst();
}

export function lockOrCreateSignInCode(
  transaction: DatabaseTransaction,
  email: string,
  requestedAt: Date,
): Promise<SignInCode> {
  return transaction
    .insertInto('signInCodes')
    .values({ email, requestedAt, expiresAt: requestedAt })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ requestedAt }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateSignInCode(
  db: Database,
  email: string,
  changes: Updateable<Tables['signInCodes']>,
): Promise<void> {
  await db.updateTable('signInCodes').set(changes).where('email', '=', email).execute();
}

export async function deleteSignInCodesRequestedBefore(db: Database, time: Date): Promise<void> {
  await db.deleteFrom('signInCodes').where('requestedAt', '<', time).execute();
}

export function insertDevice(db: Database, device: Insertable<Tables['devices']>): Promise<Device> {
  return db
    .insertInto('devices')
    .values(device)
    .returning(DEVICE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export const findDevice = sharedSelect(
  { deviceId: 'uuid' },
  ({ deviceId }) => sql<Device | null>`(
    select json_build_object('id', id, 'accountId', account_id, 'timeZone', time_zone)
    from devices where id = ${deviceId})`,
);

export async function saveDeviceTimeZone(
  db: Database,
  deviceId: string,
  timeZone: string,
): Promise<void> {
  await db.updateTable('devices').set({ timeZone }).where('id', '=', deviceId).execute();
}

interface Rotation {
  tokenHash: string;
  nextTokenHash: string;
  expiresAt: Date;
}

export function rotateDeviceToken(
  db: Database,
  { tokenHash, nextTokenHash, expiresAt }: Rotation,
  now: Date,
): Promise<Device | undefined> {
  return db
    .updateTable('devices')
    .set({ previousTokenHash: tokenHash, tokenHash: nextTokenHash, expiresAt })
    .where((device) => holdsToken(device, tokenHash))
    .where('expiresAt', '>', now)
    .returning(DEVICE_COLUMNS)
    .executeTakeFirst();
}

export async function deleteDevice(db: Database, tokenHash: string): Promise<void> {
  await db
    .deleteFrom('devices')
    .where((device) => holdsToken(device, tokenHash))
    .execute();
}

function holdsToken(
  device: ExpressionBuilder<Tables, 'devices'>,
  hash: string,
): Expression<SqlBool> {
  return device('tokenHash', '=', hash).or('previousTokenHash', '=', hash);
}
