import { wire } from './hardware';
import { type Colours, INK, paint, WHITE } from './materials';
import { box, disc, group, oval, ovalPath, repeat, type Svg, scatter, shape, stroke } from './svg';

const taper = (from: number, to: number, fromHalf: number, toHalf: number, fill: string) =>
  shape(`M${from} ${-fromHalf}L${to} ${-toHalf}V${toHalf}L${from} ${fromHalf}Z`, fill);

const guide = (x: number, size: number, blankHalf: number) =>
  box(x - size * 1.5 - 16, -blankHalf - 2, size + 22, blankHalf * 2 + 4, 3, paint.accent) +
  wire(`M${x - size} ${-blankHalf}L${x} ${-blankHalf - size}L${x + size * 0.4} ${-blankHalf}`, 4) +
  wire(ovalPath(x + 2, -blankHalf - size * 1.75, size * 0.55, size * 0.85), 6);

function grip(from: number, length: number, half: number, fill: string): Svg {
  const pores = repeat(Math.round(length / 4), (pore) =>
    oval(from + 10 + scatter(pore) * (length - 20), (scatter(pore + 99) - 0.5) * half * 1.6, 3.5, 1.5, '#6b4420', 0.45),
  );
  return (
    box(from - 8, -half + 7, length + 16, half * 2 - 14, 4, paint.accent) +
    box(from, -half, length, half * 2, 14, fill) +
    (fill === paint.cork ? pores : '')
  );
}

const reelSeat = () =>
  box(-190, -23, 170, 46, 8, paint.rubber) +
  box(-160, -12, 74, 22, 11, paint.main) +
  repeat(6, (thread) => stroke(`M${-72 + thread * 6}-21v42`, 2, WHITE, 0.25)) +
  box(-192, -28, 24, 56, 6, paint.steel) +
  box(-40, -28, 26, 56, 6, paint.steel);

/** Two pieces side by side, since a whole rod would be a hairline in a square picture. */
const twoPieceRod = (gripFill: string, guideSize: number, underSeat: Svg) =>
  group(
    'rotate(-42)',
    group(
      'translate(0 62)',
      taper(-480, 470, 17, 11, paint.main),
      repeat(12, (wrap) => stroke(`M${110 + wrap * 13}-12l13 24m0-24l-13 24`, 1.5, WHITE, 0.3)),
      underSeat,
      grip(-480, 110, 31, gripFill),
      box(-496, -32, 24, 64, 10, paint.rubber),
      grip(-300, 108, 29, gripFill),
      reelSeat(),
      grip(-12, 88, 27, gripFill),
      guide(380, guideSize, 12),
      box(452, -14, 24, 28, 3, paint.accent),
    ),
    group(
      'translate(0 -82)',
      taper(-460, 470, 12, 4, paint.main),
      box(-468, -14, 44, 28, 3, paint.accent),
      repeat(6, (index) => guide(-290 + index * 168 - index ** 2 * 7, guideSize * (0.78 - index * 0.09), 10 - index)),
      wire(ovalPath(476, -9, 7, 10), 5),
    ),
  );

const trigger = () => shape('M-190 18H-126Q-150 36-148 76Q-158 86-166 74Q-170 40-190 18Z', paint.rubber);

export const spinningRod = (): Svg => twoPieceRod(paint.cork, 38, '');
export const castingRod = (): Svg => twoPieceRod(paint.rubber, 25, trigger());
export const corkCastingRod = (): Svg => twoPieceRod(paint.cork, 25, trigger());

export const pole = ({ accent }: Colours): Svg =>
  group(
    'rotate(-42)',
    group(
      'translate(0 78)',
      box(-450, -42, 880, 84, 22, paint.rubber),
      stroke('M-430-30H410M-430 30H410', 2, WHITE, 0.25),
      box(250, -44, 26, 88, 4, paint.accent),
      stroke('M272 0C340 60 300 110 370 96M272 0C350 20 380 70 420 60', 6, accent),
    ),
    group(
      'translate(0 -62)',
      repeat(5, (index) => {
        const half = 7 + index * 5;
        const end = 490 - index * 88;
        return (
          box(-470, -half, end + 470, half * 2, 4, paint.main) +
          box(end - 18, -half - 1, 18, half * 2 + 2, 3, paint.accent)
        );
      }),
      box(-480, -33, 250, 66, 20, paint.rubber),
      repeat(18, (wrap) => stroke(`M${-460 + wrap * 12}-30l8 60`, 2, accent, 0.6)),
      box(-496, -30, 24, 60, 8, paint.steel),
      repeat(3, (band) => box(-190 + band * 20, -27, 8, 54, 0, paint.accent)),
      stroke('M490 0q26-4 34 16', 5, '#d8352a'),
      disc(524, 16, 5, INK),
    ),
  );
