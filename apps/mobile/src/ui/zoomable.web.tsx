import { type MouseEvent, useLayoutEffect, useRef, useState } from 'react';
import { useText } from '@/i18n';
import type * as Phone from './zoomable';

const ZOOM = 2.5;

/** A click zooms in on that spot, and scrolling looks around. Pinching is the browser's own. */
export const Zoomable: typeof Phone.Zoomable = ({ children }) => {
  const frame = useRef<HTMLDivElement>(null);
  const [spot, setSpot] = useState<{ x: number; y: number }>();
  useLayoutEffect(() => {
    if (spot) frame.current?.scrollTo(spot.x * (ZOOM - 1), spot.y * (ZOOM - 1));
  }, [spot]);

  const size = `${spot ? ZOOM * 100 : 100}%`;
  return (
    <div ref={frame} style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
      <button
        type="button"
        aria-label={useText().t('photos.zoom')}
        aria-pressed={spot !== undefined}
        onClick={({ clientX, clientY }: MouseEvent) => setSpot(spot ? undefined : { x: clientX, y: clientY })}
        style={{ all: 'unset', display: 'flex', width: size, height: size, cursor: spot ? 'zoom-out' : 'zoom-in' }}
      >
        {children}
      </button>
    </div>
  );
};
