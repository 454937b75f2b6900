import type { TagDescription } from '@reduxjs/toolkit/query';
import type { OrganizerInput } from '../../../contract/accountRules';
import type { EventInput } from '../../../contract/eventRules';
import { limits, MINUTE_MS } from '../../../contract/limits';
import type {
  CityEvent,
  Organizer,
  OrganizerTab,
  Page,
  Place,
  Upload,
} from '../../../contract/types';
import type { PickedImage } from '../../utils/device/types';
import { api, followCursors } from '../api';

const UPLOAD_TIMEOUT_MS = MINUTE_MS;

const afterEventChange = (id: string): TagDescription<'Lists' | 'OwnEvents' | 'Event'>[] => [
  'Lists',
  'OwnEvents',
  { type: 'Event', id },
];

export const organizerApi = api.injectEndpoints({
  endpoints: (build) => ({
    saveOrganizer: build.mutation<Organizer, OrganizerInput & { isNew: boolean }>({
      async queryFn({ isNew, ...data }, _api, _options, baseQuery) {
        const save = async (method: string) => baseQuery({ method, url: '/me/organizer', data });
        let reply = await save(isNew ? 'POST' : 'PATCH');
        // An earlier try arrived although its reply did not.
        if (reply.error?.code === 'already_organizer') reply = await save('PATCH');
        return reply.error ? { error: reply.error } : { data: reply.data as Organizer };
      },
    }),
    listOwnEvents: build.infiniteQuery<Page<CityEvent>, OrganizerTab, string | null>({
      infiniteQueryOptions: followCursors,
      query: ({ queryArg: tab, pageParam: cursor }) => ({
        url: '/me/events',
        params: { tab, cursor },
      }),
      providesTags: ['OwnEvents'],
    }),
    saveEvent: build.mutation<CityEvent, { id: string; input: EventInput }>({
      query: ({ id, input }) => ({ method: 'PUT', url: `/events/${id}`, data: input }),
      invalidatesTags: (_event, _error, { id }) => afterEventChange(id),
    }),
    changeStatus: build.mutation<CityEvent, { id: string; to: 'publish' | 'cancel' }>({
      query: ({ id, to }) => ({ method: 'POST', url: `/events/${id}/${to}` }),
      invalidatesTags: (_event, _error, { id }) => afterEventChange(id),
    }),
    deleteEvent: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/events/${id}` }),
      invalidatesTags: ['Lists', 'OwnEvents'],
    }),
    geocode: build.query<Place[], string>({
      query: (q) => ({ url: '/geocode', params: { q }, timeout: limits.geocodeTimeoutMs }),
      transformResponse: (page: Page<Place>) => page.items,
    }),
    uploadImage: build.mutation<Upload, PickedImage>({
      query({ formPart }) {
        const data = new FormData();
        data.append('file', formPart);
        return { method: 'POST', url: '/uploads', data, timeout: UPLOAD_TIMEOUT_MS };
      },
    }),
  }),
});
