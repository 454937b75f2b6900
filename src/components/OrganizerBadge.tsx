import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PublicOrganizer } from '../../contract/types';
import { space } from '../theme/tokens';
import { Picture } from './Picture';
import { Text } from './Text';

type Props = { organizer: PublicOrganizer; children?: ReactNode };

/** An organizer's logo and name, with room for an action. */
export function OrganizerBadge({ organizer, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Picture path={organizer.logo_thumb_url} placeholder="bullhorn-outline" style={styles.logo} />
      <Text variant="strong" style={styles.name}>
        {organizer.display_name}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  logo: { width: 48, height: 48, borderRadius: 24 },
  name: { flex: 1 },
});
