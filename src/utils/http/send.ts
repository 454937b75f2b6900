import axios, { type AxiosRequestConfig } from 'axios';
import { limits } from '../../../contract/limits';
import type { Tokens } from '../../../contract/types';
import { toFailure, type Failure } from './failure';
import { onServer } from './server';
import { forgetTokens, readTokens, writeTokens, type StoredTokens } from './tokens';

export type Request = Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data' | 'timeout'>;

const http = axios.create({
  timeout: limits.requestTimeoutMs,
  responseType: 'json',
  transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
});

async function attempt<Reply>(request: Request, tokens?: Tokens): Promise<Reply> {
  const authorization = tokens && `Bearer ${tokens.access_token}`;
  try {
    return (
      await http.request<Reply>({
        ...request,
        baseURL: onServer('/api/v1'),
        headers: { authorization },
      })
    ).data;
  } catch (error) {
    throw toFailure(error);
  }
}

const isUnauthorized = (error: unknown): boolean => (error as Failure).code === 'unauthorized';

async function rotate(stale: StoredTokens): Promise<void> {
  const isStillStored = async (): Promise<boolean> =>
    (await readTokens())?.refresh_token === stale.refresh_token;
  if (!(await isStillStored())) return;

  // Only a refusal ends the sign-in. Any other failure leaves the tokens for the next try.
  const renewed = await attempt<Tokens>({
    method: 'POST',
    url: '/auth/refresh',
    data: { refresh_token: stale.refresh_token },
  }).catch((error: unknown) => (isUnauthorized(error) ? undefined : Promise.reject(error)));

  if (!(await isStillStored())) return;
  await (renewed ? writeTokens({ ...stale, ...renewed }) : forgetTokens());
}

let rotation: Promise<void> | undefined;

/** Rejects with a `Failure`. A 401 is retried once, after a refresh that requests share. */
export async function send<Reply>(request: Request): Promise<Reply> {
  const tokens = await readTokens();
  if (!tokens) return attempt<Reply>(request);

  // A request and its reply belong to one sign-in, and never carry over to the next.
  async function currentTokens(): Promise<StoredTokens> {
    const current = await readTokens();
    if (current && current.signInId === tokens?.signInId) return current;
    throw { code: 'unauthorized' } satisfies Failure;
  }

  const reply = await attempt<Reply>(request, tokens).catch(async (error: unknown) => {
    if (!isUnauthorized(error)) throw error;
    await (rotation ??= rotate(tokens).finally(() => (rotation = undefined)));
    return attempt<Reply>(request, await currentTokens());
  });
  await currentTokens();
  return reply;
}
