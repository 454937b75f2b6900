import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { BrowseHeader, NoEvents } from '../../components/BrowseHeader';
import { Message, Waiting } from '../../components/Message';
import type { PageProps, TabRoutes } from '../../navigation/routes';
import { deckRestarted } from '../../reducers/browse/slice';
import { useBrowse } from '../../reducers/browse/useBrowse';
import { useAppDispatch } from '../../reducers/hooks';
import { t } from '../../utils/i18n/t';
import { useNow } from '../../utils/time/useNow';
import { Deck } from './Deck';
import { useDeck } from './useDeck';

export function SwipePage({ navigation }: PageProps<'Swipe'>): ReactElement {
  const dispatch = useAppDispatch();
  const now = useNow();
  const browse = useBrowse();
  const { list, cards } = useDeck(now);

  // Opening the tab deals in the present order. Coming back from a card's page leaves it on top.
  const tab = navigation.getParent<BottomTabNavigationProp<TabRoutes>>();
  useEffect(() => tab.addListener('tabPress', list.retry), [tab, list.retry]);

  async function restart(): Promise<void> {
    await list.refresh();
    dispatch(deckRestarted());
  }

  function content(): ReactElement {
    if (cards.length > 0) return <Deck cards={cards} now={now} />;
    if (!list.items || list.hasMore) return <Waiting failure={list.failure} retry={list.retry} />;
    if (list.items.length === 0) return <NoEvents {...browse} open={navigation.navigate} />;
    return (
      <Message
        icon="cards-outline"
        title={t('swipe.done')}
        hint={t('swipe.doneHint')}
        action={{
          label: t('swipe.restart'),
          icon: 'restart',
          busy: list.isFetching,
          onPress: restart,
        }}
      />
    );
  }

  return (
    <>
      <BrowseHeader {...browse} open={navigation.navigate} />
      {content()}
    </>
  );
}
