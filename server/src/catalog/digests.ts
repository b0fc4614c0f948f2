import type { LocalDay } from '@story/core';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection.ts';
import { sharedSelect } from '../database/sharedSelect.ts';

/**
 * Every change to the stories ends with this. It stores the catalog's digest for each day on which
 * a story comes out, days to come included, so that no request has to read all the stories.
 */
export async function renewCatalogDigests(transaction: DatabaseTransaction): Promise<void> {
  // The lock makes the later of two publishers wait, and so count the stories of both.
  await sql`
    lock table catalog_digests in exclusive mode;
    delete from catalog_digests;
    with days as (
      select published_on as day, md5(string_agg(id || ' ' || revision, ' ' order by id)) as digest
      from stories where not is_withdrawn group by published_on
    )
    insert into catalog_digests (day, digest)
    select day, md5(string_agg(digest, '') over (order by day)) from days;
  `.execute(transaction);
}

export const catalogDigestOn = sharedSelect(
  { day: 'date' },
  ({ day }) => sql<string>`coalesce(
    (select digest from catalog_digests where day <= ${day} order by day desc limit 1), 'empty')`,
);

/** The day up to which the holder of this tag has every story as it now is, if there is one. */
export async function lastDayHeldWith(db: Database, etag: string): Promise<LocalDay | undefined> {
  const [digest] = /[0-9a-f]{32}/.exec(etag) ?? [];
  if (!digest) return undefined;
  const query = db.selectFrom('catalogDigests').select('day').where('digest', '=', digest);
  return (await query.executeTakeFirst())?.day;
}
