import { MINUTE_MS } from '@tackle/core';
import type * as Phone from './save-csv';

export const saveCsv: typeof Phone.saveCsv = async ({ fileName, csv }) => {
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  // Safari reads the file only once the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
};
