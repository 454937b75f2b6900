import type { ReactElement } from 'react';
import { Message, Waiting } from '../../components/Message';
import type { PageProps } from '../../navigation/routes';
import { selectCachedEvent } from '../../reducers/cache/slice';
import { eventsApi } from '../../reducers/events/endpoints';
import { useAppSelector } from '../../reducers/hooks';
import { toFailure } from '../../utils/http/failure';
import { t } from '../../utils/i18n/t';
import { EventDetails } from './EventDetails';

export function EventDetailPage({ route, navigation }: PageProps<'EventDetail'>): ReactElement {
  const { id } = route.params;
  const { currentData: fetched, error, isFetching, refetch } = eventsApi.useGetEventQuery(id);
  const stored = useAppSelector(
    (state) => selectCachedEvent(state, id) ?? state.favorites.events[id],
  );
  const failure = error && !isFetching ? toFailure(error) : undefined;
  const event = fetched?.status === 'draft' ? fetched : (stored ?? fetched);

  if (failure?.code === 'not_found' || event?.status === 'draft') {
    return (
      <Message
        icon="calendar-remove-outline"
        title={t('detail.gone')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    );
  }
  const waiting = <Waiting failure={failure} retry={refetch} />;
  return event ? <EventDetails event={event} waiting={waiting} /> : waiting;
}
