import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers the file to other apps, of which Files is one. */
export async function saveCsv({ fileName, csv }: { fileName: string; csv: string }): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(csv);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
