import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { organizerTabs } from '../../../contract/types';
import { IconButton } from '../../components/IconButton';
import { MembersOnly } from '../../components/MembersOnly';
import type { PageProps } from '../../navigation/routes';
import { useProfile } from '../../reducers/session/useProfile';
import { space, TOUCH_TARGET, typography } from '../../theme/tokens';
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
      <SegmentedButtons
        value={tab}
        onValueChange={(next) => navigation.setParams({ tab: next })}
        style={styles.tabs}
        buttons={organizerTabs.map((name) => ({
          value: name,
          label: t(`myEvents.tab.${name}`),
          style: styles.tab,
          labelStyle: styles.label,
        }))}
      />
      <OwnEvents key={tab} tab={tab} timezone={session.profile.organizer?.city.timezone} />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: space.lg, marginVertical: space.sm },
  tab: { flex: 0, flexGrow: 1, flexShrink: 1, flexBasis: 'auto', minWidth: 0 },
  label: { ...typography.label, marginHorizontal: -space.sm, lineHeight: TOUCH_TARGET - 18 },
});
