import { acrossGradient, darker, downGradient, lighter, roundGradient, type Svg } from './svg';

export interface Colours {
  main: string;
  accent: string;
  /** The fishing line on a reel, or the belly of a lure. */
  detail: string;
}

export const colourways = {
  blackGold: { main: '#2c3038', accent: '#dba838', detail: '#e9e4d0' },
  blackRed: { main: '#2a2c33', accent: '#d62f34', detail: '#7fc760' },
  silverBlue: { main: '#aab4c0', accent: '#2a6fd1', detail: '#f0d83c' },
  silverGold: { main: '#b7bcc2', accent: '#d3a033', detail: '#38a58a' },
  gunmetal: { main: '#59616d', accent: '#b9c2cc', detail: '#f2708f' },
  navy: { main: '#1f3f7a', accent: '#c9d2dc', detail: '#9be04a' },
  violet: { main: '#34303f', accent: '#8a4fd8', detail: '#d9e0e6' },
  crimson: { main: '#b81f2d', accent: '#2d3038', detail: '#f3ead8' },
  pearl: { main: '#e6e6e1', accent: '#e2572b', detail: '#43b3e0' },
  forest: { main: '#2c6b48', accent: '#d9b24a', detail: '#f1ecd2' },
  firetiger: { main: '#74c226', accent: '#f4701d', detail: '#f9e23a' },
  sardine: { main: '#1f7fd0', accent: '#f2679c', detail: '#e9f1f6' },
  candy: { main: '#ee4f95', accent: '#7b46c9', detail: '#fbeef3' },
  sunset: { main: '#f07a1c', accent: '#c22a23', detail: '#fbe08a' },
  lemon: { main: '#f2cc1d', accent: '#d8352a', detail: '#fbf6dc' },
  lagoon: { main: '#139c9c', accent: '#f5a03c', detail: '#e6f5f0' },
} satisfies Record<string, Colours>;
export type Colourway = keyof typeof colourways;

export const INK = '#16191e';
export const WHITE = '#ffffff';

/** Fills that are lit from above. `materialsOf` defines them for one picture. */
export const paint = {
  main: 'url(#main)',
  mainDome: 'url(#mainDome)',
  accent: 'url(#accent)',
  accentDome: 'url(#accentDome)',
  detail: 'url(#detail)',
  steel: 'url(#steel)',
  rubber: 'url(#rubber)',
  cork: 'url(#cork)',
  flank: 'url(#flank)',
  gloss: 'url(#gloss)',
  sideGloss: 'url(#sideGloss)',
};

const cylinder = (id: string, colour: string, shine: number) =>
  downGradient(
    id,
    [0, darker(colour, 0.1)],
    [0.2, lighter(colour, shine)],
    [0.45, colour],
    [0.85, darker(colour, 0.42)],
    [1, darker(colour, 0.25)],
  );

const dome = (id: string, colour: string) =>
  roundGradient(id, [0, lighter(colour, 0.32)], [0.45, colour], [1, darker(colour, 0.5)]);

export const materialsOf = ({ main, accent, detail }: Colours): Svg =>
  [
    cylinder('main', main, 0.35),
    cylinder('accent', accent, 0.55),
    cylinder('detail', detail, 0.3),
    cylinder('steel', '#b9c1ca', 0.95),
    cylinder('rubber', '#2b2e34', 0.2),
    cylinder('cork', '#d4a568', 0.3),
    dome('mainDome', main),
    dome('accentDome', accent),
    downGradient('flank', [0, darker(main, 0.5)], [0.28, main], [0.62, detail], [0.8, detail], [1, accent]),
    downGradient('gloss', [0, WHITE, 0], [0.2, WHITE, 0.3], [0.42, WHITE, 0], [0.62, INK, 0], [1, INK, 0.38]),
    acrossGradient('sideGloss', [0, INK, 0.3], [0.28, WHITE, 0.35], [0.5, WHITE, 0], [0.6, INK, 0], [1, INK, 0.45]),
  ].join('');
