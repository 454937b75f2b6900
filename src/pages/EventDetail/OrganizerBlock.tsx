import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PublicOrganizer } from '../../../contract/types';
import { Button } from '../../components/Button';
import { OrganizerBadge } from '../../components/OrganizerBadge';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { t } from '../../utils/i18n/t';

type Props = { organizer: PublicOrganizer; disabled: boolean; onContact: (url: string) => void };

export function OrganizerBlock({ organizer, disabled, onContact }: Props): ReactElement {
  const { display_name, bio, contact_url } = organizer;
  if (!display_name) return <Text color="quiet">{t('detail.organizerLeft')}</Text>;

  return (
    <View style={styles.block}>
      <OrganizerBadge organizer={organizer}>
        {contact_url && (
          <Button
            kind="plain"
            icon="open-in-new"
            label={t('detail.contact')}
            disabled={disabled}
            onPress={() => onContact(contact_url)}
          />
        )}
      </OrganizerBadge>
      {bio && <Text color="quiet">{bio}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.sm } });
