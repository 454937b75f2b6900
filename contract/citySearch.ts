import type { City } from './types';

const CYRILLIC = 'абвгдђежзијклљмнњопрстћуфхцчџш';
const LATIN = 'a b v g d d e z z i j k l lj m n nj o p r s t c u f h c c dz s'.split(' ');

/** Folds case, diacritics, script and punctuation: Đakovo, Djakovo and Ђаково give one key. */
export function searchKey(typed: string): string {
  return typed
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u0400-\u045f]/g, (letter) => LATIN[CYRILLIC.indexOf(letter)] ?? letter)
    .replace(/[đðd]j?/g, 'd')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

/** The cities that match, best first. Equal matches keep their order. */
export function searchCities(cities: readonly City[], typed: string): City[] {
  const query = searchKey(typed);
  const laterWord = ` ${query}`;
  const tiers: ((keys: string[]) => boolean | undefined)[] = [
    ([name]) => name === query,
    (keys) => keys.includes(query),
    ([name]) => name?.startsWith(query),
    (keys) => keys.some((key) => key.startsWith(query) || key.includes(laterWord)),
  ];

  const found: City[][] = tiers.map(() => []);
  for (const city of cities) {
    found[tiers.findIndex((matches) => matches(city.search_keys))]?.push(city);
  }
  return found.flat();
}
