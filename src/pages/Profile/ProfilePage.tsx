import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { PressField } from '../../components/form/PressField';
import { MembersOnly } from '../../components/MembersOnly';
import { PageTitle } from '../../components/PageTitle';
import { Text } from '../../components/Text';
import type { PageProps } from '../../navigation/routes';
import { useAppDispatch } from '../../reducers/hooks';
import { signOut } from '../../reducers/session/thunks';
import { useProfile } from '../../reducers/session/useProfile';
import { space } from '../../theme/tokens';
import { t } from '../../utils/i18n/t';
import { DeleteAccount } from './DeleteAccount';
import { OrganizerTicket } from './OrganizerTicket';

export function ProfilePage({ navigation }: PageProps<'Profile'>): ReactElement {
  const dispatch = useAppDispatch();
  const session = useProfile();
  const { profile, isSignedIn } = session;

  return (
    <>
      <PageTitle>{t('profile.title')}</PageTitle>
      <ScrollView contentContainerStyle={styles.content}>
        {profile ? (
          <>
            <Text variant="strong" color="quiet" selectable>
              {profile.email}
            </Text>
            <PressField
              name="home_city_id"
              label={t('profile.homeCity')}
              text={profile.home_city?.label}
              placeholder={t('profile.noHomeCity')}
              icon="chevron-right"
              onPress={() => navigation.navigate('CityPicker', { purpose: 'home' })}
            />
            <OrganizerTicket organizer={profile.organizer} />
          </>
        ) : (
          <MembersOnly {...session} />
        )}
        {isSignedIn && (
          <Button
            kind="secondary"
            icon="logout"
            label={t('profile.signOut')}
            onPress={() => dispatch(signOut())}
          />
        )}
        {profile && <DeleteAccount isOrganizer={profile.is_organizer} />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: 0 },
});
