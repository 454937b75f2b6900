import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { categories, type Category, type Filters } from '../../contract/types';
import { space } from '../theme/tokens';
import { t } from '../utils/i18n/t';
import { CategoryChip, Chip } from './Chip';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Message } from './Message';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  city: { label: string };
  filters: Filters;
  changeFilters: (changes: Partial<Filters>) => void;
  toggleCategory: (category: Category) => void;
  open: (screen: 'CityPicker' | 'FilterSheet') => void;
};

const isFiltered = ({ range, categories }: Filters): boolean =>
  range !== 'all' || categories.length > 0;

export function BrowseHeader({
  city,
  filters,
  changeFilters,
  toggleCategory,
  open,
}: Props): ReactElement {
  return (
    <View>
      <View style={styles.top}>
        <Touchable
          aria-label={t('browse.city', { city: city.label })}
          onPress={() => open('CityPicker')}
          style={styles.city}
        >
          <Text variant="display" numberOfLines={1} style={styles.cityName}>
            {city.label}
          </Text>
          <Icon name="chevron-down" size={28} color="accentText" />
        </Touchable>
        <IconButton
          icon="tune-variant"
          label={t('browse.filters')}
          color={isFiltered(filters) ? 'ink' : 'text'}
          fill={isFiltered(filters) ? 'accent' : 'raised'}
          onPress={() => open('FilterSheet')}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {filters.range !== 'all' && (
          <Chip
            role="checkbox"
            icon="close"
            label={t(`range.${filters.range}`)}
            selected
            onPress={() => changeFilters({ range: 'all' })}
          />
        )}
        <Chip
          role="checkbox"
          label={t('browse.allCategories')}
          selected={filters.categories.length === 0}
          onPress={() => changeFilters({ categories: [] })}
        />
        {categories.map((category) => (
          <CategoryChip
            key={category}
            category={category}
            selected={filters.categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

/** Says why the header's choices give no events, and offers to change the one at fault. */
export function NoEvents({ filters, changeFilters, open }: Props): ReactElement {
  return !isFiltered(filters) ? (
    <Message
      icon="ticket-outline"
      title={t('browse.empty')}
      hint={t('browse.emptyHint')}
      action={{ label: t('browse.changeCity'), onPress: () => open('CityPicker') }}
    />
  ) : (
    <Message
      icon="filter-remove-outline"
      title={t('browse.noMatch')}
      action={{
        label: t('browse.clearFilters'),
        onPress: () => changeFilters({ categories: [], range: 'all' }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  city: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  cityName: { flexShrink: 1 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
