import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Schema } from 'yup';

export const storage = createAsyncStorage('city-events');

/** Raise it when a stored shape changes, and convert the older versions in `unpack`. */
const FORMAT_VERSION = 1;

export const pack = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

/** What was stored, or undefined when it is missing, damaged or of another format. */
export function unpack<Data>(stored: string | null, shape: Schema): Data | undefined {
  try {
    const { version, data } = JSON.parse(stored ?? '');
    return version === FORMAT_VERSION && shape.isValidSync(data, { strict: true })
      ? data
      : undefined;
  } catch {
    return undefined;
  }
}
