import { check, type SearchFilters, searchFilters } from '@tackle/core';
import { router, useLocalSearchParams } from 'expo-router';

export const NO_FILTERS = {
  category: undefined,
  brand: undefined,
  condition: undefined,
  minPriceSatang: undefined,
  maxPriceSatang: undefined,
} satisfies SearchFilters;

/** The filters live in the URL, under the API's own names. A mangled link loses only its bad parts. */
export function useFilters(): SearchFilters {
  const params = useLocalSearchParams();
  const broken = check(searchFilters, params).problems?.map(({ field }) => [field, undefined]) ?? [];
  const checked = check(searchFilters, { ...params, ...Object.fromEntries(broken) });
  return checked.problems ? {} : checked.value;
}

export function changeFilters(change: SearchFilters): void {
  const params = Object.entries(change).map(([name, value]) => [
    name,
    value === undefined || value === '' ? undefined : String(value),
  ]);
  router.setParams(Object.fromEntries(params));
}
