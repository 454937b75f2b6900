import type { StoreEnhancer } from '@reduxjs/toolkit';
import { rememberEnhancer } from 'redux-remember';
import { array, boolean, mixed, object, string, type Schema } from 'yup';
import { categories, dateRanges, type EventCard } from '../../contract/types';
import { pack, storage, unpack } from '../utils/device/storage';
import { browseSlice } from './browse/slice';
import { cacheSlice } from './cache/slice';
import { favoritesSlice, type FavoritesState } from './favorites/slice';
import { sessionSlice } from './session/slice';

/** Android reads at most 2 MB of one stored value. */
export const STORED_FAVORITES = 200;

const CARD_TEXTS = [
  'id',
  'title',
  'starts_at',
  'ends_at',
  'timezone',
  'venue_name',
  'poster_thumb_url',
] as const;

// A plain check, because yup would take too long over hundreds of cards at launch.
const isCard = (card?: Partial<EventCard> | null): boolean =>
  CARD_TEXTS.every((name) => typeof card?.[name] === 'string') &&
  typeof card?.save_count === 'number' &&
  categories.includes(card.category!);

const cards = mixed<object>()
  .required()
  .test((value) => typeof value === 'object' && Object.values(value).every(isCard));
const cardList = array()
  .required()
  .test((value) => value.every(isCard));
const city = object({
  id: string().required(),
  label: string().required(),
  timezone: string().required(),
});

function storedFavorites({ events, isLoaded }: FavoritesState): Partial<FavoritesState> {
  const latestFirst = Object.entries(events).sort(
    ([, a], [, b]) => Date.parse(b.ends_at) - Date.parse(a.ends_at),
  );
  return { isLoaded, events: Object.fromEntries(latestFirst.slice(0, STORED_FAVORITES)) };
}

type Stored = {
  initial: () => object;
  /** The fields that survive a restart, and what they must look like to be loaded. */
  fields: Record<string, Schema>;
  trim?: (state: never) => object;
};

const storedSlices: Record<string, Stored> = {
  browse: {
    initial: browseSlice.getInitialState,
    fields: {
      city: city.nullable().defined(),
      filters: object({
        categories: array(string().oneOf(categories)).required(),
        range: string().oneOf(dateRanges).required(),
      }).required(),
    },
  },
  session: {
    initial: sessionSlice.getInitialState,
    fields: {
      isSignedIn: boolean().required(),
      profile: object({ email: string().required() }).nullable().defined(),
    },
  },
  favorites: {
    initial: favoritesSlice.getInitialState,
    fields: { events: cards, isLoaded: boolean().required() },
    trim: storedFavorites,
  },
  cache: {
    initial: cacheSlice.getInitialState,
    fields: {
      lists: array(object({ key: string().required(), items: cardList })).required(),
      events: cardList,
      cities: array(city.shape({ search_keys: array().required() }))
        .nullable()
        .defined(),
    },
  },
};

function serialize(state: object, name: string): string {
  const { fields, trim } = storedSlices[name]!;
  const kept = Object.entries(trim?.(state as never) ?? state).filter(([field]) => field in fields);
  return pack(Object.fromEntries(kept));
}

/** A slice that does not load starts empty, and leaves the others as they were. */
function unserialize(stored: string, name: string): object {
  const { initial, fields } = storedSlices[name]!;
  return { ...initial(), ...unpack<object>(stored, object(fields)) };
}

export const persistence = (): StoreEnhancer =>
  rememberEnhancer(storage, Object.keys(storedSlices), { prefix: '', serialize, unserialize });
