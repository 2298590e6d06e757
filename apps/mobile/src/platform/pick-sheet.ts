import { getDocumentAsync } from 'expo-document-picker';

export interface PickedSheet {
  uri: string;
  name: string;
  size?: number;
}

/** Phones disagree about the type of a CSV file, so every file is offered and the server judges it. */
export const pickSheet = async (): Promise<PickedSheet | undefined> => (await getDocumentAsync()).assets?.[0];
