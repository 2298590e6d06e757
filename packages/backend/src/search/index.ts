export { brandKeyOf, brandKeysStartingWith, brandNameOf } from './brands';
export { postgresSearchIndex } from './postgres-index';
export type { SearchEntry, SearchIndex } from './search-index';
export { sqliteSearchIndex } from './sqlite-index';
