import { INK, WHITE } from './materials';
import { box, disc, faded, repeat, roundGradient, type Svg, scatter, stroke } from './svg';

export const PHOTO_EDGE = 1000;

const ground = (fill: string) => box(0, 0, PHOTO_EDGE, PHOTO_EDGE, 0, fill);

const planks = (colour: string, grain: string) =>
  ground(colour) +
  repeat(5, (plank) => faded(scatter(plank + 3) * 0.16, box(0, plank * 220 - 60, PHOTO_EDGE, 220, 0, grain))) +
  repeat(46, (line) => {
    const sway = (scatter(line) - 0.5) * 36;
    return stroke(`M${scatter(line + 50) * 700 - 300} ${line * 22}q220 ${sway} 440 0t440 0`, 2, grain, 0.16);
  }) +
  repeat(4, (gap) => stroke(`M0 ${160 + gap * 220}H1000`, 5, grain, 0.5));

const cuttingMat = (colour: string) =>
  ground(colour) +
  repeat(20, (line) =>
    stroke(`M${line * 50 + 25} 0V1000M0 ${line * 50 + 25}H1000`, line % 5 === 2 ? 3 : 1.5, WHITE, 0.24),
  );

const concrete = (colour: string) =>
  ground(colour) +
  repeat(260, (grit) =>
    disc(scatter(grit) * 1000, scatter(grit + 300) * 1000, 1 + scatter(grit + 7) * 3, grit % 2 ? INK : WHITE, 0.13),
  );

const paper = (colour: string) => ground(colour) + disc(500, 500, 410, WHITE, 0.26);

export const backdrops = {
  studio: ground('#eceef0'),
  sand: paper('#ecd9b8'),
  mint: paper('#bfe0d3'),
  sky: paper('#bcd9ee'),
  peach: paper('#f5c9ae'),
  mustard: ground('#efc45c'),
  pine: planks('#e2c294', '#8a5f2c'),
  pier: planks('#c3bdb1', '#5b554b'),
  teak: planks('#b07a48', '#4d2c12'),
  mat: cuttingMat('#4a9a86'),
  blueMat: cuttingMat('#5b93c4'),
  concrete: concrete('#cfd0cc'),
  slate: concrete('#41505a'),
} satisfies Record<string, Svg>;
export type Backdrop = keyof typeof backdrops;

export const windowLight: Svg =
  roundGradient('light', [0, WHITE, 0.24], [0.55, WHITE, 0], [0.6, INK, 0], [1, INK, 0.16]) + ground('url(#light)');
