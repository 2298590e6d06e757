import { formatBaht, type SearchFilters } from '@tackle/core';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useListingOptions } from '@/features/listing/listing-fields';
import { useText } from '@/i18n';
import { Chip, ChipGroup, ChipRow } from '@/ui/choices';
import { SlidersHorizontal, X } from '@/ui/icons';
import { Column } from '@/ui/layout';
import { centeredColumn } from '@/ui/screen';
import { GUTTER } from '@/ui/theme';
import { changeFilters } from './filter-params';
import { FilterSheet } from './filter-sheet';

function useActiveFilters({ brand, condition, minPriceSatang, maxPriceSatang, sort }: SearchFilters) {
  const { t } = useText();
  const labels = {
    minPriceSatang: minPriceSatang !== undefined && t('search.from', { amount: formatBaht(minPriceSatang) }),
    maxPriceSatang: maxPriceSatang !== undefined && t('search.upTo', { amount: formatBaht(maxPriceSatang) }),
    brand,
    condition: condition && t(`listing.conditions.${condition}`),
    sort: sort && t(`search.sorts.${sort}`),
  };
  return Object.entries(labels).flatMap(([name, label]) => (label ? { name, label } : []));
}

/** The category is one tap away, and tapping it again removes it. Every other filter in use shows as a removable chip. */
export function FilterBar({ filters }: { filters: SearchFilters }) {
  const { t } = useText();
  const [choosing, setChoosing] = useState(false);
  const { categories } = useListingOptions();
  const active = useActiveFilters(filters);
  return (
    <Column gap={0} style={[centeredColumn('wide'), { paddingTop: 6 }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, gap: 6 }}
      >
        <Chip icon={SlidersHorizontal} label={t('search.filters')} onPress={() => setChoosing(true)} />
        <ChipGroup
          wrap={false}
          label={t('listing.category')}
          options={[{ value: undefined, label: t('search.all') }, ...categories]}
          value={filters.category}
          onChange={(category) => changeFilters({ category: category === filters.category ? undefined : category })}
        />
      </ScrollView>
      {active.length > 0 && (
        <ChipRow style={{ paddingHorizontal: GUTTER }}>
          {active.map(({ name, label }) => (
            <Chip
              key={name}
              selected
              icon={X}
              label={label}
              aria-label={t('search.remove', { filter: label })}
              onPress={() => changeFilters({ [name]: undefined })}
            />
          ))}
        </ChipRow>
      )}
      {choosing && <FilterSheet filters={filters} onClose={() => setChoosing(false)} />}
    </Column>
  );
}
