import { limits } from '@tackle/core';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

export type PhotoSource = 'library' | 'camera';

/** The local URIs of the chosen photos, already shrunk, or why there are none. */
export type Picked = string[] | 'denied' | 'unavailable';

const SHRUNK = {
  mediaType: 'photo',
  maxWidth: limits.photoLongEdge,
  maxHeight: limits.photoLongEdge,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
} as const;

export const hasCamera = true;

export async function pickPhotos(source: PhotoSource, most: number): Promise<Picked> {
  const { errorCode, assets = [] } = await (source === 'camera'
    ? launchCamera(SHRUNK)
    : launchImageLibrary({ ...SHRUNK, selectionLimit: most }));
  if (errorCode) return errorCode === 'permission' ? 'denied' : 'unavailable';
  return assets.flatMap((asset) => asset.uri ?? []);
}
