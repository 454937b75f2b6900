import { towns, type Town } from './cities';

/** A run of words that names one or more towns. `end` is the index after its last word. */
export type Mention = { start: number; end: number; name: string; towns: Town[] };

const LONGEST_NAME_WORDS = 5;

function indexBy(namesOf: (town: Town) => string[]): Map<string, Town[]> {
  const index = new Map<string, Town[]>();
  for (const town of towns) {
    for (const name of namesOf(town)) index.set(name, [...(index.get(name) ?? []), town]);
  }
  return index;
}

const byOwnName = indexBy((town) => [...town.names.slice(0, 1), ...town.districts]);
// "Biograd na Moru" and "Šempeter pri Gorici" are mostly written without their qualifier.
const byOtherName = indexBy((town) => [
  ...new Set(town.names.flatMap((name) => [name, name.replace(/ (na|pri|ob|v|u) .*/, '')])),
]);

/** The towns named in these folded words, left to right; the longest name wins an overlap. */
export function findMentions(words: readonly string[]): Mention[] {
  const mentions: Mention[] = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = Math.min(words.length, start + LONGEST_NAME_WORDS); end > start; end -= 1) {
      const name = words.slice(start, end).join(' ');
      const named = byOwnName.get(name) ?? byOtherName.get(name);
      if (!named) continue;
      mentions.push({ start, end, name, towns: named });
      start = end - 1;
      break;
    }
  }
  return mentions;
}
