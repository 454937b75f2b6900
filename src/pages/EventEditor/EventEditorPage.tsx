import type { ReactElement } from 'react';
import { MembersOnly } from '../../components/MembersOnly';
import { Message } from '../../components/Message';
import type { PageProps } from '../../navigation/routes';
import { useLastingProfile } from '../../reducers/session/useProfile';
import { t } from '../../utils/i18n/t';
import { Editor } from './Editor';

export function EventEditorPage({ route, navigation }: PageProps<'EventEditor'>): ReactElement {
  const session = useLastingProfile();
  const { profile } = session;
  if (!profile) return <MembersOnly {...session} />;
  if (profile.organizer)
    return <Editor key={profile.id} id={route.params?.id} organizer={profile.organizer} />;

  return (
    <Message
      icon="bullhorn-outline"
      title={t('profile.pitch')}
      hint={t('profile.pitchHint')}
      action={{
        label: t('profile.becomeOrganizer'),
        onPress: () => navigation.replace('OrganizerForm'),
      }}
    />
  );
}
