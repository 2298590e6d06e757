export const entriesOf = <Key extends string, Value>(record: Record<Key, Value>) =>
  Object.entries(record) as [Key, Value][];

/** Maps every value at once, keeping the keys. */
export async function mapRecord<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  map: (value: Value, key: Key, index: number) => Promise<Result>,
): Promise<Record<Key, Result>> {
  const pairs = entriesOf(record).map(async ([key, value], index) => [key, await map(value, key, index)]);
  return Object.fromEntries(await Promise.all(pairs));
}
