import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './pick-sheet';

export const pickSheet: typeof Phone.pickSheet = async () =>
  (await getDocumentAsync({ type: ['.csv', '.txt', '.xlsx'], base64: false })).assets?.[0];
