import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { organizerTabs } from '../../../contract/types';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { MembersOnly } from '../../components/MembersOnly';
import type { PageProps } from '../../navigation/routes';
import { useProfile } from '../../reducers/session/useProfile';
import { space } from '../../theme/tokens';
import { t } from '../../utils/i18n/t';
import { OwnEvents } from './OwnEvents';

export function MyEventsPage({ route, navigation }: PageProps<'MyEvents'>): ReactElement {
  const session = useProfile();
  const tab = organizerTabs.find((name) => name === route.params?.tab) ?? 'published';

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="plus"
          color="ink"
          fill="accent"
          label={t('myEvents.add')}
          onPress={() => navigation.navigate('EventEditor')}
        />
      ),
    });
  }, [navigation]);

  if (!session.profile) return <MembersOnly {...session} />;
  return (
    <>
      <View role="radiogroup" style={styles.tabs}>
        {organizerTabs.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`myEvents.tab.${name}`)}
            selected={name === tab}
            onPress={() => navigation.setParams({ tab: name })}
            grows
          />
        ))}
      </View>
      <OwnEvents key={tab} tab={tab} timezone={session.profile.organizer?.city.timezone} />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
  },
});
