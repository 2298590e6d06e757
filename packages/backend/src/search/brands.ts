import { foldThai } from '@tackle/core';
import vocabulary from './vocabulary.json' with { type: 'json' };

const spellingOf = (typed: string) => foldThai(typed).replace(/[^\p{L}\p{M}\p{N}]/gu, '');

const knownBrands = new Map(
  vocabulary.brands.flatMap(({ name, th }) => [name, ...th].map((spelling) => [spellingOf(spelling), name] as const)),
);

export const knownBrandOf = (typed: string): string | undefined => knownBrands.get(spellingOf(typed));

export const brandNameOf = (typed: string): string => knownBrandOf(typed) ?? typed;

/** One key for a brand, whatever its letter case, spacing or script. */
export const brandKeyOf = (typed: string): string => spellingOf(brandNameOf(typed));

/** What was typed so far, as the start of a key, and the keys of known brands that it starts in either script. */
export function brandKeysStartingWith(typed: string): { prefix: string; knownKeys: string[] } {
  const prefix = spellingOf(typed);
  const names = [...knownBrands].filter(([spelling]) => spelling.startsWith(prefix)).map(([, name]) => name);
  return { prefix, knownKeys: [...new Set(names.map(spellingOf))] };
}
