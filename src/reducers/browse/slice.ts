import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  categories,
  type Category,
  type City,
  type CountryCode,
  type Filters,
} from '../../../contract/types';
import { deviceCountry } from '../../utils/device/locale';
import { signedOut } from '../session/actions';

export type ChosenCity = Pick<City, 'id' | 'label' | 'timezone'>;
export type BrowseState = { city: ChosenCity | null; filters: Filters; skippedIds: string[] };

export const noFilters: Filters = { categories: [], range: 'all' };

const capitals: Record<CountryCode, ChosenCity> = {
  HR: { id: 'zagreb-hr', label: 'Zagreb', timezone: 'Europe/Zagreb' },
  BA: { id: 'sarajevo-ba', label: 'Sarajevo', timezone: 'Europe/Sarajevo' },
  RS: { id: 'beograd-rs', label: 'Beograd', timezone: 'Europe/Belgrade' },
  SI: { id: 'ljubljana-si', label: 'Ljubljana', timezone: 'Europe/Ljubljana' },
  ME: { id: 'podgorica-me', label: 'Podgorica', timezone: 'Europe/Podgorica' },
};

/** Keeps the categories in one order, so that equal filters share a cache entry. */
export const withCategoryToggled = (filters: Filters, toggled: Category): Filters => ({
  ...filters,
  categories: categories.filter((name) => filters.categories.includes(name) !== (name === toggled)),
});

const initialState: BrowseState = { city: null, filters: noFilters, skippedIds: [] };

export const browseSlice = createSlice({
  name: 'browse',
  initialState,
  reducers: {
    cityChosen(state, { payload: { id, label, timezone } }: PayloadAction<ChosenCity>) {
      state.city = { id, label, timezone };
    },
    filtersApplied(state, { payload }: PayloadAction<Filters>) {
      state.filters = payload;
    },
    eventSkipped(state, { payload: id }: PayloadAction<string>) {
      state.skippedIds.push(id);
    },
    deckRestarted(state) {
      state.skippedIds = [];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, (state) => ({ ...state, skippedIds: [] })),
  selectors: {
    selectCity: (state) => state.city ?? capitals[deviceCountry],
    selectFilters: (state) => state.filters,
    selectSkippedIds: (state) => state.skippedIds,
  },
});

export const { cityChosen, filtersApplied, eventSkipped, deckRestarted } = browseSlice.actions;
export const { selectCity, selectFilters, selectSkippedIds } = browseSlice.selectors;
