import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Trouble } from '../../components/Trouble';
import { space } from '../../theme/tokens';
import { describeFailure, describeProblem } from '../../utils/i18n/problems';
import { t } from '../../utils/i18n/t';
import type { AddressLookup, FoundPlace } from './useAddressLookup';

const Note = ({ children }: { children: string }): ReactElement => (
  <Text variant="small" color="quiet">
    {children}
  </Text>
);

function Confirmation({ place }: { place: FoundPlace }): ReactElement {
  return (
    <View aria-live="polite" style={styles.found}>
      <Icon name="map-marker-check" color="accentText" />
      <View style={styles.texts}>
        <Text variant="label">{t('editor.listedIn', { city: place.city_label })}</Text>
        {place.formatted && <Note>{place.formatted}</Note>}
        {place.precision === 'town' && <Note>{t('editor.townOnly')}</Note>}
        {place.source === 'opencage' && <Note>{t('editor.mapCredit')}</Note>}
      </View>
    </View>
  );
}

type Props = { lookup: AddressLookup; cityId: string | null; onChoose: (cityId: string) => void };

/** What the address lookup found, for the organizer to confirm or choose from. */
export function AddressResult({ lookup, cityId, onChoose }: Props): ReactElement | null {
  const { places, isLooking, failure, retry } = lookup;
  if (isLooking) return <Note>{t('editor.looking')}</Note>;
  if (failure) {
    const tooLong = describeProblem('q', failure.fields?.q);
    if (tooLong) return <Trouble text={tooLong} />;
    return (
      <Trouble
        text={t('editor.lookupFailed', { reason: describeFailure(failure) })}
        onAction={retry}
      />
    );
  }
  if (!places) return null;
  if (places.length === 0) return <Note>{t('editor.notFoundHint')}</Note>;
  if (places.length === 1) return <Confirmation place={places[0]!} />;

  const chosen = places.find((place) => place.city_id === cityId);
  return (
    <View role="radiogroup" aria-label={t('editor.whichTown')} style={styles.choices}>
      <Note>{t('editor.whichTown')}</Note>
      {places.map((place) => (
        <Chip
          key={place.city_id}
          role="radio"
          label={place.formatted ?? place.city_label}
          selected={place === chosen}
          onPress={() => onChoose(place.city_id)}
        />
      ))}
      {chosen && <Confirmation place={chosen} />}
    </View>
  );
}

const styles = StyleSheet.create({
  found: { flexDirection: 'row', gap: space.sm, paddingTop: space.xs },
  texts: { flex: 1 },
  choices: { gap: space.sm },
});
