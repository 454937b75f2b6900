import sql from 'sql-template-tag';
import { DAY_MS, HOUR_MS } from '../contract/limits';
import { digest } from './auth/secrets';
import type { Database } from './db/database';
import { ApiError } from './http/apiError';

const quotas = {
  codes: { most: 5, windowMs: HOUR_MS, what: 'codes an hour for one address' },
  wrongCodes: { most: 10, windowMs: HOUR_MS, what: 'wrong codes an hour for one address' },
  uploads: { most: 100, windowMs: DAY_MS, what: 'uploads a day' },
  newEvents: { most: 100, windowMs: DAY_MS, what: 'new events a day' },
  lookups: { most: 200, windowMs: DAY_MS, what: 'address lookups a day' },
};
type Quota = keyof typeof quotas;

/** Counts one use, or refuses with 429. Kept in the database, so that servers share the count. */
export async function spend(db: Database, quota: Quota, subject: string): Promise<void> {
  const { most, windowMs, what } = quotas[quota];
  const now = new Date(db.now());
  const subjectHash = digest(subject);

  const granted = await db.asOwner(sql`
    insert into private.quotas as q (name, subject_hash, used, resets_at)
    values (${quota}, ${subjectHash}, 1, ${new Date(+now + windowMs)})
    on conflict (name, subject_hash) do update set
      used = case when q.resets_at <= ${now} then 1 else q.used + 1 end,
      resets_at = case when q.resets_at <= ${now} then excluded.resets_at else q.resets_at end
    where q.used < ${most} or q.resets_at <= ${now}
    returning used`);
  if (granted.length > 0) return;

  const [window] = await db.asOwner<{ resets_at: Date }>(sql`
    select resets_at from private.quotas where name = ${quota} and subject_hash = ${subjectHash}`);
  throw new ApiError('rate_limited', {
    message: `The limit is ${most} ${what}.`,
    retryAfterSeconds: Math.max(1, Math.ceil((+(window?.resets_at ?? now) - +now) / 1000)),
  });
}

export async function refund(db: Database, quota: Quota, subject: string): Promise<void> {
  await db.asOwner(sql`
    update private.quotas set used = used - 1
    where name = ${quota} and subject_hash = ${digest(subject)} and used > 0`);
}
