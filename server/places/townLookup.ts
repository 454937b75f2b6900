import { isPostcode, splitAddress } from './addressParts';
import type { Town } from './cities';
import { kilometresBetween } from './distance';
import { findMentions, type Mention } from './townNames';

/** How surely a mention is the address's town, and not part of a street or a venue's name. */
const Standing = { none: 0, besideWords: 1, alone: 2, besidePostcode: 3 } as const;

const WELL_KNOWN_POPULATION = 5000;
const NEIGHBOUR_KM = 40;

const STREET_WORDS = new Set(
  'ulica ul trg cesta put pot obala bulevar avenija grada setaliste'.split(' '),
);
const EVERYDAY_WORDS = new Set(
  'ada bar brod dvor kula luka marina most otok park plaza polje selo'.split(' '),
);

const isHouseNumber = (word: string | undefined): boolean => /^(\d+[a-z]?|bb|b)$/.test(word ?? '');
const isWellKnown = (town: Town | undefined): boolean =>
  (town?.population ?? 0) >= WELL_KNOWN_POPULATION;

function standingOf(mention: Mention, words: string[], isLastSegment: boolean): number {
  const before = words[mention.start - 1];
  const after = words[mention.end];
  const opensPhrase = before === undefined || isHouseNumber(before);

  if (isPostcode(before) || (opensPhrase && isPostcode(after))) return Standing.besidePostcode;
  if (opensPhrase && after === undefined) return Standing.alone;
  if (EVERYDAY_WORDS.has(mention.name) || STREET_WORDS.has(before ?? '')) return Standing.none;

  const endsAddress = isLastSegment && (after === undefined || isPostcode(after));
  const leadsToMore = opensPhrase && !isHouseNumber(after) && isWellKnown(mention.towns[0]);
  return endsAddress || leadsToMore ? Standing.besideWords : Standing.none;
}

const near = (towns: Town[], others: Town[]): Town[] =>
  towns.filter((town) => others.some((other) => kilometresBetween(town, other) < NEIGHBOUR_KM));

/** The towns that an address may be in, best first. More than one leaves the choice open. */
export function lookUpTowns(address: string): Town[] {
  const { segments, countries } = splitAddress(address);
  const candidates = segments
    .flatMap((words, index) =>
      findMentions(words).map((mention) => ({
        standing: standingOf(mention, words, index === segments.length - 1),
        towns: mention.towns.filter((town) => countries.includes(town.country_code)),
      })),
    )
    .filter(({ standing, towns }) => standing > Standing.none && towns.length > 0);

  const best = Math.max(...candidates.map(({ standing }) => standing));
  const chosen = candidates.findLast(({ standing }) => standing === best);
  if (!chosen) return [];

  const neighbours = candidates
    .filter((other) => other !== chosen && other.standing >= Standing.alone)
    .flatMap(({ towns }) => near(towns, chosen.towns));
  if (neighbours.length === 0) return chosen.towns;

  // "Baška, Krk" may mean either town, unless a postcode settles it.
  const narrowed = near(chosen.towns, neighbours);
  return best === Standing.besidePostcode ? narrowed : [...new Set([...neighbours, ...narrowed])];
}
