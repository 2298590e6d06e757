import { useState } from 'react';
import { PhotoViewer } from './gallery';
import { Picture } from './picture';
import { radius } from './theme';
import { Touch } from './touch';

/** A small photo that opens on the whole screen. */
export function ProofPhoto({ url, label }: { url: string; label: string }) {
  const [viewing, setViewing] = useState(false);
  return (
    <>
      <Touch aria-label={label} onPress={() => setViewing(true)}>
        <Picture url={url} style={{ width: 72, height: 72, borderRadius: radius.control }} />
      </Touch>
      {viewing && <PhotoViewer urls={[url]} onClose={() => setViewing(false)} />}
    </>
  );
}
