export type Svg = string;

type Attributes = Record<string, string | number>;

const attributesOf = (attributes: Attributes) =>
  Object.entries(attributes)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ');

export const element = (name: string, attributes: Attributes, ...children: Svg[]): Svg =>
  `<${name} ${attributesOf(attributes)}>${children.join('')}</${name}>`;

export const canvas = (width: number, height: number, ...children: Svg[]): Svg =>
  element('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, ...children);

export const group = (transform: string, ...children: Svg[]): Svg => element('g', { transform }, ...children);

export const faded = (opacity: number, ...children: Svg[]): Svg => element('g', { opacity }, ...children);

export const shape = (d: string, fill: string, opacity = 1): Svg =>
  element('path', { d, fill, 'fill-opacity': opacity });

export const box = (x: number, y: number, width: number, height: number, rx: number, fill: string): Svg =>
  element('rect', { x, y, width, height, rx, fill });

export const oval = (cx: number, cy: number, rx: number, ry: number, fill: string, opacity = 1): Svg =>
  element('ellipse', { cx, cy, rx, ry, fill, 'fill-opacity': opacity });

export const disc = (x: number, y: number, radius: number, fill: string, opacity = 1): Svg =>
  oval(x, y, radius, radius, fill, opacity);

export const stroke = (d: string, width: number, colour: string, opacity = 1): Svg =>
  element('path', {
    d,
    fill: 'none',
    stroke: colour,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });

export const ovalPath = (x: number, y: number, rx: number, ry = rx): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

export const repeat = (count: number, draw: (index: number) => Svg): Svg =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Draws the children only inside the outline, which also names the clip. */
export function inside(outline: string, ...children: Svg[]): Svg {
  const id = `clip${outline.replace(/\W/g, '_')}`;
  return (
    element('clipPath', { id }, shape(outline, '#000')) + element('g', { 'clip-path': `url(#${id})` }, ...children)
  );
}

export type Stop = [offset: number, colour: string, opacity?: number];

const stopsOf = (stops: Stop[]) =>
  stops.map(([offset, colour, opacity = 1]) =>
    element('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity }),
  );

export const downGradient = (id: string, ...stops: Stop[]): Svg =>
  element('linearGradient', { id, x2: 0, y2: 1 }, ...stopsOf(stops));

export const acrossGradient = (id: string, ...stops: Stop[]): Svg =>
  element('linearGradient', { id }, ...stopsOf(stops));

export const roundGradient = (id: string, ...stops: Stop[]): Svg =>
  element('radialGradient', { id, cx: 0.4, cy: 0.32, r: 0.8 }, ...stopsOf(stops));

function mix(colour: string, towards: number, share: number): string {
  const channels = [1, 3, 5].map((at) => Number.parseInt(colour.slice(at, at + 2), 16));
  return `rgb(${channels.map((value) => Math.round(value + (towards - value) * share)).join()})`;
}

export const lighter = (colour: string, share: number): string => mix(colour, 255, share);
export const darker = (colour: string, share: number): string => mix(colour, 0, share);

/** Looks random and is the same on every run, from 0 to 1. */
export const scatter = (seed: number): number => Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
