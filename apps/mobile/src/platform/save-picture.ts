import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Saves a picture of a view to the photo library or, without permission, offers it to other apps. */
export async function savePicture(view: View, fileName: string): Promise<'saved' | 'shared'> {
  const uri = await captureRef(view, { format: 'png', fileName });
  const { granted } = await requestPermissionsAsync(true, []);
  if (granted) await Asset.create(uri);
  else await shareAsync(uri, { mimeType: 'image/png' });
  return granted ? 'saved' : 'shared';
}
