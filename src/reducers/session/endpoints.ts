import type { Profile, Tokens } from '../../../contract/types';
import { api } from '../api';

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<void, { email: string }>({
      query: (data) => ({ method: 'POST', url: '/auth/code', data }),
    }),
    verifyCode: build.mutation<Tokens, { email: string; code: string }>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    getProfile: build.query<Profile, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Profile'],
    }),
    setHomeCity: build.mutation<Profile, string>({
      query: (home_city_id) => ({ method: 'PATCH', url: '/me', data: { home_city_id } }),
    }),
    deleteAccount: build.mutation<void, void>({ query: () => ({ method: 'DELETE', url: '/me' }) }),
  }),
});
