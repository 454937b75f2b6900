import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { Category } from '../../contract/types';

export type IconName = MaterialDesignIconsIconName;

export const categoryLooks: Record<Category, { icon: IconName; fill: string }> = {
  party: { icon: 'party-popper', fill: '#FF8FC7' },
  concert: { icon: 'guitar-electric', fill: '#8FC2FF' },
  culture: { icon: 'drama-masks', fill: '#CDAEFF' },
  food: { icon: 'silverware-fork-knife', fill: '#FFA277' },
  festival: { icon: 'tent', fill: '#E4E563' },
  lifestyle: { icon: 'flower-tulip', fill: '#7FE0D2' },
  sport: { icon: 'run-fast', fill: '#97E08A' },
  other: { icon: 'star-four-points', fill: '#D9CFDD' },
};
