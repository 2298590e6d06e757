import type { MediaPurpose } from '@tackle/core';
import { useState } from 'react';
import { media } from '@/services';

export interface Upload {
  localUri: string;
  progress: number;
  failure?: { error: unknown };
}

const PENDING = 'pending:';

/** A photo field's value is a list of slots: a URL, or a stand-in that keeps a photo's place while it uploads. */
export const isPending = (slot: string): boolean => slot.startsWith(PENDING);

export const slotFor = (localUri: string): string => PENDING + localUri;

export function useUploads(purpose: MediaPurpose, onUploaded: (slot: string, url: string) => void) {
  const [uploads, setUploads] = useState<Record<string, Upload | undefined>>({});
  const note = (slot: string, upload: Upload) => setUploads((known) => ({ ...known, [slot]: upload }));

  async function start(localUri: string) {
    const slot = slotFor(localUri);
    note(slot, { localUri, progress: 0 });
    try {
      const url = await media.upload(localUri, purpose, (progress) => note(slot, { localUri, progress }));
      // The local copy goes on as the preview, so nothing is downloaded again.
      note(url, { localUri, progress: 1 });
      onUploaded(slot, url);
    } catch (error) {
      note(slot, { localUri, progress: 0, failure: { error } });
    }
  }

  return { uploads, start };
}
