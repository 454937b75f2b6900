import { organizerTabs, type CityEvent } from '../../../contract/types';
import type { RootState } from '../store';
import { organizerApi } from './endpoints';

const tabSelectors = organizerTabs.map((tab) => organizerApi.endpoints.listOwnEvents.select(tab));

/** The event as My Events last listed it. */
export const selectOwnEvent = (state: RootState, id: string): CityEvent | undefined =>
  tabSelectors
    .map((select) => select(state))
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .flatMap(({ data }) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((event) => event.id === id);
