import * as accessories from './accessories';
import { type Backdrop, backdrops, PHOTO_EDGE, windowLight } from './backdrops';
import * as lines from './lines';
import * as lures from './lures';
import { type Colours, type Colourway, colourways, materialsOf } from './materials';
import { parcel } from './parcel';
import * as reels from './reels';
import * as rods from './rods';
import { canvas, element, group, type Svg } from './svg';

/** Each draws around the origin and stays within about 420 units of it. */
const subjects = { ...reels, ...rods, ...lures, ...lines, ...accessories, parcel } satisfies Record<
  string,
  (colours: Colours) => Svg
>;

export type Look = [subject: keyof typeof subjects, colourway: Colourway, backdrop: Backdrop, degrees: number];

/** How the cover and each further photo of a listing are framed. */
const framings = [
  'scale(1.04)',
  'scale(1.75) translate(110 -50)',
  'rotate(-24) scale(.94)',
  'scale(1.7) translate(-130 20)',
];

const softShadow = element(
  'filter',
  {
    id: 'shadow',
    'color-interpolation-filters': 'sRGB',
    filterUnits: 'userSpaceOnUse',
    x: 0,
    y: 0,
    width: PHOTO_EDGE,
    height: PHOTO_EDGE,
  },
  element('feDropShadow', { dx: 10, dy: 20, stdDeviation: 13, 'flood-color': '#10181c', 'flood-opacity': 0.38 }),
);

export function drawPhoto([subject, colourway, backdrop, degrees]: Look, shot = 0): Svg {
  const colours = colourways[colourway];
  const placement = `translate(500 495) ${framings[shot % framings.length]} rotate(${degrees})`;
  return canvas(
    PHOTO_EDGE,
    PHOTO_EDGE,
    element('defs', {}, materialsOf(colours), softShadow),
    backdrops[backdrop],
    windowLight,
    element('g', { filter: 'url(#shadow)' }, group(placement, subjects[subject](colours))),
  );
}
