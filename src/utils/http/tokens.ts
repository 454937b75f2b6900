import { object, string } from 'yup';
import type { Tokens } from '../../../contract/types';
import { pack, storage, unpack } from '../device/storage';

/** `signInId` stays the same through refreshes, and tells one sign-in from the next. */
export type StoredTokens = Tokens & { signInId: string };

const KEY = 'tokens';
const shape = object({
  access_token: string().required(),
  refresh_token: string().required(),
  signInId: string().required(),
}).required();

// Read each time, because two browser tabs rotate the same tokens.
export const readTokens = async (): Promise<StoredTokens | undefined> =>
  unpack(await storage.getItem(KEY), shape);

export const writeTokens = (tokens: StoredTokens): Promise<void> =>
  storage.setItem(KEY, pack(tokens));

export const forgetTokens = (): Promise<void> => storage.removeItem(KEY);
