import { Platform } from 'react-native';
import type { PublicEvent } from '../../../contract/types';

type Destination = Pick<PublicEvent, 'address' | 'lat' | 'lng' | 'precision'>;

export function directionsUrl({ address, lat, lng, precision }: Destination): string {
  // A town's centre is not the venue, so then the maps app gets the address to search for.
  const target = precision === 'town' ? encodeURIComponent(address) : `${lat},${lng}`;
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${target}`,
    android: `geo:0,0?q=${target}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${target}`,
  });
}
