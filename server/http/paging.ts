import type { FastifyReply } from 'fastify';
import { number } from 'yup';
import { isIsoTime, isUuid, text } from '../../contract/fields';
import { limits } from '../../contract/limits';
import { invalidFields } from './apiError';

/** One row of a list: its JSON, and the JSON array of the keys that it is ordered by. */
export type ListedRow = { item: string; position: string };

export type PageRequest = { limit: number; cursor?: string | null };

export const pageFields = {
  limit: number()
    .typeError('out_of_range')
    .integer('out_of_range')
    .min(1, 'out_of_range')
    .max(limits.pageItems, 'out_of_range')
    .default(limits.defaultPageItems),
  cursor: text(),
};

/** PostgreSQL's `xmin:xmax:running,…`, with every id in order and in range. */
function isSnapshot(value: unknown): value is string {
  if (typeof value !== 'string' || !/^\d{1,15}:\d{1,15}:(\d{1,15}(,\d{1,15})*)?$/.test(value)) {
    return false;
  }
  const [xmin = 0, xmax = 0, ...running] = value.split(/[:,]/).filter(Boolean).map(Number);
  const isTransactionId = (id: number): boolean => id % 2 ** 32 !== 0;
  return (
    [xmin, xmax].every(isTransactionId) &&
    xmin <= xmax &&
    running.every((id, index) => id >= (running[index - 1] ?? xmin) && id < xmax)
  );
}

const keyChecks = { time: isIsoTime, id: isUuid, number: Number.isFinite, snapshot: isSnapshot };
type KeyKind = keyof typeof keyChecks;

function decode(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

/** The keys of the previous page's last row, or none for a first page. */
export function readCursor({ cursor }: PageRequest, kinds: KeyKind[]): (string | number)[] {
  if (!cursor) return [];
  const keys = decode(cursor);
  const fits =
    Array.isArray(keys) &&
    keys.length === kinds.length &&
    kinds.every((kind, index) => keyChecks[kind](keys[index]));
  if (!fits) throw invalidFields({ cursor: 'invalid' });
  return keys;
}

/** Sends JSON that the database built, without parsing it. Takes one row more than the page. */
export function sendPage(reply: FastifyReply, rows: ListedRow[], limit: number): FastifyReply {
  const page = rows.slice(0, limit);
  const last = rows.length > limit ? page.at(-1) : undefined;
  const cursor = last ? `"${Buffer.from(last.position).toString('base64url')}"` : 'null';
  return reply
    .type('application/json; charset=utf-8')
    .send(`{"items":[${page.map((row) => row.item).join(',')}],"next_cursor":${cursor}}`);
}
