import { categories, conditions, limits } from '@tackle/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { reads } from '@/data/reads';
import { useDebounced } from '@/data/timing';
import { useText } from '@/i18n';
import { Chip } from '@/ui/choices';
import { type FieldProps, TextField, useField } from '@/ui/form/fields';
import { Column } from '@/ui/layout';

export function useListingOptions() {
  const { t } = useText();
  return {
    categories: categories.map((value) => ({ value, label: t(`listing.categories.${value}`) })),
    conditions: conditions.map((value) => ({ value, label: t(`listing.conditions.${value}`) })),
  };
}

/** Free text, with the brands that are on sale offered below it. */
export function BrandField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useText();
  const { value, onChange } = useField(props);
  const typed = useDebounced<string>(value).trim().slice(0, limits.brand.max);
  const { data } = useQuery({ ...reads.brands(typed), placeholderData: keepPreviousData });
  const suggestions = data?.items.filter(({ name }) => name !== value) ?? [];
  return (
    <Column gap={2}>
      <TextField {...props} autoCorrect={false} autoComplete="off" />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          role="group"
          aria-label={t('listing.brandSuggestions')}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: 6 }}
        >
          {suggestions.map(({ name }) => (
            <Chip key={name} label={name} onPress={() => onChange(name)} />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}
