import sql from 'sql-template-tag';
import { limits, MINUTE_MS } from '../../contract/limits';
import type { CodeSender } from '../adapters/mailer';
import type { Database } from '../db/database';
import { invalidFields } from '../http/apiError';
import { refund, spend } from '../quotas';
import { digest, newCode } from './secrets';

const codeHash = (email: string, code: string): Buffer => digest(`${email} ${code}`);

export async function issueCode(db: Database, sendCode: CodeSender, email: string): Promise<void> {
  await spend(db, 'codes', email);
  const code = newCode();
  const expiry = new Date(db.now() + limits.codeMinutes * MINUTE_MS);
  await db.asOwner(sql`
    insert into private.sign_in_codes (email_hash, code_hash, expires_at)
    values (${digest(email)}, ${codeHash(email, code)}, ${expiry})`);

  try {
    await sendCode(email, code);
  } catch (error) {
    await refund(db, 'codes', email);
    throw error;
  }
}

export async function redeemCode(db: Database, email: string, code: string): Promise<void> {
  // Every try is charged first, so that guesses sent at once cannot outrun the limit.
  await spend(db, 'wrongCodes', email);
  const redeemed = await db.asOwner(sql`
    delete from private.sign_in_codes
    where email_hash = ${digest(email)}
      and code_hash = ${codeHash(email, code)}
      and expires_at > ${new Date(db.now())}
    returning 1`);
  if (redeemed.length === 0) throw invalidFields({ code: 'wrong_code' });
  await refund(db, 'wrongCodes', email);
}
