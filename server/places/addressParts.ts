import { searchKey } from '../../contract/citySearch';
import { countryCodes } from '../../contract/types';

export type AddressParts = {
  /** The folded words between commas, without the country. */
  segments: string[][];
  /** The countries that the named country or the postcode allows. Empty when it is abroad. */
  countries: readonly string[];
};

const LANGUAGES = ['hr', 'bs', 'sr', 'sl', 'en', 'de', 'it'];
const NEARBY_ABROAD = 'AL AT BG CH CZ DE ES FR GB GR HU IT MK NL PL RO SK TR US'.split(' ');
const LONGEST_COUNTRY_WORDS = 4;

const countryByName = new Map<string, string>([
  ['bih', 'BA'],
  ['bosna', 'BA'],
  ['bosnia', 'BA'],
  ['bosnia and herzegovina', 'BA'],
  ['republika hrvatska', 'HR'],
  ['republika srbija', 'RS'],
  ...LANGUAGES.flatMap((language) => {
    const names = new Intl.DisplayNames(language, { type: 'region' });
    return [...countryCodes, ...NEARBY_ABROAD].map((code): [string, string] => [
      searchKey(names.of(code) ?? code),
      code,
    ]);
  }),
]);

const postcodeShapes: Record<string, RegExp> = {
  HR: /^[1-5]\d{4}$/,
  BA: /^[78]\d{4}$/,
  RS: /^[1-3]\d{4}$/,
  SI: /^\d{4}$/,
  ME: /^8\d{4}$/,
};

export const isPostcode = (word: string | undefined): boolean => /^\d{4,5}$/.test(word ?? '');

/** Removes a country from the end of the words, and gives its code. */
function takeCountry(words: string[]): string | undefined {
  for (let length = Math.min(words.length, LONGEST_COUNTRY_WORDS); length > 0; length -= 1) {
    const country = countryByName.get(words.slice(-length).join(' '));
    if (!country) continue;
    words.length -= length;
    return country;
  }
  return undefined;
}

export function splitAddress(address: string): AddressParts {
  const all = address
    .replace(/(?<![\p{L}\d])(\d{2}) (\d{3})(?!\d)/gu, '$1$2')
    .split(/[,;/()|]|\s[-–—]\s/)
    .map(searchKey)
    .filter(Boolean)
    .map((segment) => segment.split(' '));
  const country = takeCountry(all.at(-1) ?? []);
  const segments = all.filter((words) => words.length > 0);
  if (country) return { segments, countries: countryCodes.filter((code) => code === country) };

  const postcode = segments.flat().findLast(isPostcode) ?? '';
  const byPostcode = countryCodes.filter((code) => postcodeShapes[code]?.test(postcode));
  return { segments, countries: byPostcode.length > 0 ? byPostcode : countryCodes };
}
