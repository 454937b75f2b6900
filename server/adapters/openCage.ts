import { limits } from '../../contract/limits';
import { countryCodes, type Precision } from '../../contract/types';
import { ApiError } from '../http/apiError';

export type OpenCageSettings = { key: string; url: string };

export type OpenCageMatch = {
  formatted: string;
  lat: number;
  lng: number;
  countryCode: string;
  townNames: string[];
  precision: Precision;
};

type Result = {
  formatted: string;
  geometry: { lat: number; lng: number };
  components?: Record<string, string | undefined>;
};

const TOWN_COMPONENTS = ['_normalized_city', 'city', 'town', 'village', 'municipality'];
const TOO_BROAD = ['continent', 'country', 'state', 'state_district', 'region', 'county'];
const WHOLE_TOWN = ['city', 'town', 'village', 'hamlet', 'municipality', 'postcode'];

const BAD_QUERY = 400;
const refusalCauses: Record<number, string> = {
  401: 'the key is not valid',
  402: 'the quota is spent',
  403: 'the key is disabled',
  429: 'requests came too fast',
};

async function fetchResults({ key, url }: OpenCageSettings, address: string): Promise<Result[]> {
  const target = new URL(url);
  target.search = new URLSearchParams({
    q: address,
    key,
    limit: '1',
    countrycode: countryCodes.join(',').toLowerCase(),
    language: 'native',
    no_record: '1',
  }).toString();

  const response = await fetch(target, { signal: AbortSignal.timeout(limits.geocodeTimeoutMs) });
  // The body is read even after a refusal, to free the connection. It may echo the key.
  const body = await response.text();
  if (response.status === BAD_QUERY) return [];
  if (!response.ok) {
    throw new Error(`status ${response.status}: ${refusalCauses[response.status] ?? 'its fault'}`);
  }
  return (JSON.parse(body) as { results: Result[] }).results;
}

function toMatch({ formatted, geometry, components = {} }: Result): OpenCageMatch | undefined {
  const type = components._type ?? '';
  const countryCode = components.country_code?.toUpperCase() ?? '';
  if (TOO_BROAD.includes(type) || !countryCodes.some((code) => code === countryCode)) return;
  return {
    formatted,
    lat: geometry.lat,
    lng: geometry.lng,
    countryCode,
    townNames: TOWN_COMPONENTS.flatMap((name) => components[name] ?? []),
    precision: WHOLE_TOWN.includes(type) ? 'town' : 'address',
  };
}

export async function askOpenCage(
  settings: OpenCageSettings,
  address: string,
): Promise<OpenCageMatch[]> {
  try {
    const results = await fetchResults(settings, address);
    return results.flatMap((result) => toMatch(result) ?? []);
  } catch (error) {
    const cause = new Error(`OpenCage failed: ${String(error).replaceAll(settings.key, '…')}`);
    throw new ApiError('geocoder_unavailable', { cause });
  }
}
