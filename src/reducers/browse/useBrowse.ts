import type { Category, Filters } from '../../../contract/types';
import { useAppDispatch, useAppSelector } from '../hooks';
import {
  filtersApplied,
  selectCity,
  selectFilters,
  withCategoryToggled,
  type ChosenCity,
} from './slice';

export type Browse = {
  city: ChosenCity;
  filters: Filters;
  changeFilters: (changes: Partial<Filters>) => void;
  toggleCategory: (category: Category) => void;
};

/** The city and filters that Discover and Swipe share. */
export function useBrowse(): Browse {
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFilters);
  return {
    city: useAppSelector(selectCity),
    filters,
    changeFilters: (changes) => dispatch(filtersApplied({ ...filters, ...changes })),
    toggleCategory: (category) => dispatch(filtersApplied(withCategoryToggled(filters, category))),
  };
}
