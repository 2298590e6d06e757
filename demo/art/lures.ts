import { eye, ring, singleHook, skirt, treble, wire } from './hardware';
import { type Colours, INK, paint, WHITE } from './materials';
import { box, darker, disc, group, inside, oval, repeat, type Svg, scatter, shape, stroke } from './svg';

const scales = () =>
  repeat(200, (index) => {
    const column = index % 25;
    const y = -130 + Math.floor(index / 25) * 26 + (column % 2) * 13;
    return stroke(`M${-190 + column * 21} ${y}q14 12 0 24`, 2, WHITE, 0.3);
  });

const tigerBars = (count: number, top: number, depth: number) =>
  repeat(count, (bar) =>
    shape(
      `M${-130 + bar * 62} ${top}h34q-12 ${depth / 2} 6 ${depth - bar * 8}q-44-40-40-${depth - bar * 8}Z`,
      INK,
      0.62,
    ),
  );

const lacquered = (outline: string, ...pattern: Svg[]) =>
  shape(outline, paint.flank) + inside(outline, ...pattern) + shape(outline, paint.gloss);

const divingLip = (d: string) => shape(d, '#cfe6ee', 0.7) + stroke(d, 3, '#7fa1ad');

export const minnow = ({ accent }: Colours): Svg =>
  group(
    'translate(-48 -50) scale(.97)',
    divingLip('M-300 20L-384 104Q-372 132-338 122L-256 40Z'),
    ring(-350, -2, 15),
    treble(-110, 66, 8),
    treble(110, 48, -10),
    treble(326, 0, -42, 0.9),
    lacquered(
      'M-338-4C-280-74-130-92 20-74C150-58 260-30 326-12V12C220 36 90 68-70 70C-190 70-300 46-338-4Z',
      scales(),
      stroke('M-190 2Q60-14 320 0', 6, accent, 0.8),
      repeat(6, (spot) => disc(-130 + spot * 62, -32 + spot * 3, 10 - spot, INK, 0.6)),
      stroke('M-216-56Q-176 0-220 54', 5, INK, 0.4),
    ),
    stroke('M-240-50C-140-72 0-66 130-44', 6, WHITE, 0.55),
    eye(-272, -10, 22),
  );

export const crankbait = (): Svg =>
  group(
    'translate(-18 -70) scale(.97)',
    divingLip('M-236 20L-392 112Q-400 176-330 180L-196 70Z'),
    ring(-282, 44, 15),
    treble(-50, 126, 6, 1.15),
    treble(268, 22, -28, 1.1),
    lacquered(
      'M-266 0C-240-110-120-160-10-146C110-130 200-50 268 2V30C170 70 70 132-60 130C-160 128-250 84-266 0Z',
      scales(),
      tigerBars(6, -160, 190),
      stroke('M-148-70Q-100 10-150 96', 6, INK, 0.4),
    ),
    stroke('M-190-80C-130-128-40-136 40-112', 9, WHITE, 0.55),
    eye(-192, -14, 31, '#e5432e'),
  );

export const popper = ({ accent, detail }: Colours): Svg =>
  group(
    'translate(-36 -60)',
    treble(-90, 84, 6, 1.1),
    group('translate(250 30) rotate(38)', skirt(200, [detail, WHITE, accent])),
    treble(216, 6, -52),
    lacquered(
      'M-310-96C-250-80-200-104-100-100C20-94 140-48 218-16V18C120 56 10 90-100 88C-180 86-230 64-280 78Z',
      scales(),
      stroke('M-160-70Q-118 0-160 70', 9, accent),
    ),
    group('rotate(-10 -296 -9)', oval(-296, -9, 38, 89, paint.accent), oval(-300, -9, 27, 74, darker(accent, 0.45))),
    wire('M-300-8h-30', 7),
    ring(-344, -8, 15),
    stroke('M-180-78C-90-88 10-72 100-44', 7, WHITE, 0.55),
    eye(-208, -22, 29),
  );

export function frog({ accent, detail }: Colours): Svg {
  const body = 'M-300 0C-290-60-200-124-80-134C50-142 150-80 170 0C150 80 50 142-80 134C-200 124-290 60-300 0Z';
  const side = [
    group('translate(140 -46) rotate(-20)', skirt(270, [accent, detail, INK, accent])),
    wire('M150-20C250-70 190-150 90-146L30-148', 10),
    shape('M40-155L-14-146L50-128L44-142Z', '#59616b'),
  ].join('');
  const bulgingEye = disc(-186, -84, 44, paint.mainDome) + eye(-190, -88, 28);
  return group(
    'rotate(32) translate(-30 0)',
    ring(-318, 0, 20, 8),
    side,
    group('scale(1 -1)', side),
    shape(body, paint.mainDome),
    inside(
      body,
      stroke('M-270 0H170', 20, detail, 0.85),
      repeat(16, (spot) => {
        const y = (spot % 2 ? 1 : -1) * (36 + scatter(spot) * 72);
        const [x, size] = [-120 + spot * 17, 11 + scatter(spot + 40) * 11];
        return oval(x, y, size * 1.3 + 4, size + 4, detail, 0.6) + oval(x, y, size * 1.3, size, INK, 0.75);
      }),
    ),
    shape(body, paint.gloss),
    stroke('M-120-104C-50-118 30-106 84-76', 9, WHITE, 0.45),
    bulgingEye,
    group('scale(1 -1)', bulgingEye),
    disc(-272, -16, 5, INK),
    disc(-272, 16, 5, INK),
  );
}

export function spoons(): Svg {
  const blade = 'M0-270C46-266 96-110 94 10C92 100 50 140 0 140C-50 140-92 100-94 10C-96-110-46-266 0-270Z';
  const spoon = (transform: string, fill: string, marking: Svg) =>
    group(
      transform,
      shape(blade, fill),
      inside(blade, marking),
      shape(blade, paint.sideGloss),
      stroke('M-24-200C-52-120-66-30-58 40', 7, WHITE, 0.6),
      disc(0, -244, 9, INK),
      disc(0, 118, 9, INK),
      ring(0, -268, 24),
      treble(0, 126, 0),
    );
  const dimples = repeat(60, (dent) =>
    disc(-84 + (dent % 6) * 32 + (Math.floor(dent / 6) % 2) * 16, -200 + Math.floor(dent / 6) * 32, 11, WHITE, 0.3),
  );
  return (
    spoon('translate(-236 10) rotate(7) scale(.9)', paint.steel, dimples) +
    spoon('translate(236 10) rotate(-7) scale(.9)', paint.accentDome, dimples) +
    spoon('translate(0 -20) scale(1.05)', paint.mainDome, stroke('M30-280C-60-120 70-20-20 150', 40, WHITE, 0.9))
  );
}

export function metalJigs({ accent, detail }: Colours): Svg {
  const body = 'M-330-10L-220-50L70-62L320-12V12L70 58L-220 46L-330 10Z';
  const jig = (transform: string, pattern: Svg) =>
    group(
      transform,
      ring(-344, 0, 17),
      ring(334, 0, 15),
      lacquered(body, scales(), pattern, shape('M-330 0L70 8L320 0V70H-330Z', INK, 0.14)),
      stroke('M-320 0L70 8L316 0', 3, WHITE, 0.8),
      eye(-252, -8, 19),
      stroke('M-350 14Q-340 92-256 96', 9, accent),
      group('translate(-270 94) rotate(-84) scale(-.8 .8)', singleHook()),
      stroke('M-268 95l44 5', 15, '#d8352a'),
    );
  const glowBars = repeat(6, (bar) => stroke(`M${-150 + bar * 76}-70l-22 140`, 24, detail, 0.85));
  return group('rotate(-28)', jig('translate(30 -150)', glowBars), jig('translate(-10 90)', ''));
}

export function softBaits({ accent }: Colours): Svg {
  const body =
    'M-270 0C-240-56-120-66 0-48C100-34 180-12 240-12Q262-40 284-26C304 10 298 60 274 76Q248 60 238 14C170 14 100 44 0 56C-120 68-240 54-270 0Z';
  const shad = (transform: string, rig = '') =>
    group(
      transform,
      rig,
      lacquered(
        body,
        repeat(14, (rib) => stroke(`M${-130 + rib * 22}-60q14 60 0 120`, 3, INK, 0.16)),
        repeat(60, (flake) => disc(-220 + scatter(flake) * 440, -50 + scatter(flake + 70) * 80, 2.5, WHITE, 0.8)),
      ),
      oval(274, 24, 17, 50, accent, 0.9),
      stroke('M-190-36C-120-50-40-44 40-30', 5, WHITE, 0.5),
      eye(-218, -6, 17),
    );
  const jigHead =
    group('translate(-180 -20) rotate(-90) scale(1.25)', singleHook()) +
    ring(-286, -54, 13) +
    disc(-284, 0, 46, paint.steel);
  return shad('translate(20 -190)', jigHead) + shad('translate(-20 10)') + shad('translate(30 205)');
}

export const spinnerbait = ({ main, accent, detail }: Colours): Svg =>
  group(
    'translate(-10 -10)',
    wire('M-100 140L-310 10C-360 0-350-56-304-36L10-220', 7),
    repeat(3, (bead) => disc(-150 + bead * 25, -126 - bead * 15, 13, paint.accentDome)),
    ring(22, -222, 13, 5),
    ring(48, -220, 13, 5),
    group(
      'translate(58 -220) rotate(10)',
      shape('M0 0Q140-116 320 0Q140 116 0 0Z', paint.steel),
      stroke('M20 0H290', 3, WHITE, 0.8),
    ),
    group('translate(-110 -146) rotate(28)', shape('M0 0C60-70 160-66 160 0C160 66 60 70 0 0Z', paint.accent)),
    group('translate(20 176) rotate(-78) scale(1.6)', singleHook()),
    group('translate(-20 168) rotate(14) scale(1.1 1.25)', skirt(310, [main, detail, accent, main])),
    group(
      'translate(-80 150) rotate(18)',
      shape('M-80 0Q-20-62 60-30V30Q-20 62-80 0Z', paint.main),
      box(54, -26, 20, 52, 6, paint.accent),
      eye(-14, -6, 16),
    ),
  );
