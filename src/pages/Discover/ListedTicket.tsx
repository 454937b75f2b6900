import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { EventCard } from '../../../contract/types';
import { Ticket } from '../../components/Ticket';
import { Touchable } from '../../components/Touchable';
import type { PageNavigation } from '../../navigation/routes';
import { eventOpened } from '../../reducers/cache/slice';
import { useSaves } from '../../reducers/favorites/selectors';
import { useAppDispatch } from '../../reducers/hooks';
import { space } from '../../theme/tokens';

type Props = { event: EventCard; now: number };

export const ListedTicket = memo(function ListedTicket({ event, now }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<PageNavigation>();
  const saves = useSaves(event);

  function open(): void {
    dispatch(eventOpened(event));
    navigation.navigate('EventDetail', { id: event.id });
  }

  return (
    <Touchable onPress={open} style={styles.ticket}>
      <Ticket event={event} saves={saves} now={now} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ ticket: { marginBottom: space.lg } });
