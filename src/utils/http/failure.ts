import { isAxiosError } from 'axios';
import {
  errorStatus,
  type ErrorBody,
  type ErrorCode,
  type FieldErrors,
} from '../../../contract/errors';

export type Failure = {
  code: ErrorCode | 'offline' | 'timeout';
  fields?: FieldErrors;
  retryAfterSeconds?: number;
};

const isKnown = (code: unknown): boolean =>
  typeof code === 'string' && (code in errorStatus || code === 'offline' || code === 'timeout');

export const isUnreachable = ({ code }: Failure): boolean =>
  code === 'offline' || code === 'timeout';

/** Turns whatever a request threw into a plain value that state can hold. */
export function toFailure(error: unknown): Failure {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) {
    return isKnown((error as Failure | undefined)?.code)
      ? (error as Failure)
      : { code: 'internal' };
  }
  const { response } = error;
  if (!response) return { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'offline' };

  // An answer in another format comes from a proxy whose server is down, or a Wi-Fi login page.
  const { code, fields } = response.data ?? {};
  if (!code || !isKnown(code)) return { code: response.status === 413 ? 'too_large' : 'offline' };
  return { code, fields, retryAfterSeconds: Number(response.headers['retry-after']) || undefined };
}
