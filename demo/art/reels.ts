import { ring, screw, wire } from './hardware';
import { type Colours, INK, paint, WHITE } from './materials';
import { box, disc, group, oval, ovalPath, repeat, type Svg, shape, stroke } from './svg';

const windings = (left: number, top: number, width: number, height: number) =>
  box(left, top, width, height, 8, paint.detail) +
  repeat(Math.floor(width / 7) - 1, (turn) =>
    stroke(`M${left + 5 + turn * 7} ${top + 3}l5 ${height - 6}`, 1.5, INK, 0.22),
  );

const frontSpool = () => [
  shape('M-304-42L-352-26Q-362-22-362-10V50Q-362 62-352 66L-304 82Z', paint.rubber),
  box(-340, -33, 8, 106, 3, paint.accent),
  windings(-294, -76, 104, 192),
  box(-310, -94, 20, 228, 9, paint.steel),
  box(-196, -96, 124, 232, 12, paint.accent),
  box(-198, -98, 14, 236, 5, paint.steel),
  box(-96, -96, 9, 232, 0, paint.rubber),
  repeat(5, (port) => oval(-140, 20 + Math.sin((port - 2) * 0.52) * 108, 25, 13 - Math.abs(port - 2) * 3.5, INK, 0.8)),
];

function spinningReelWith(knob: Svg, { accent }: Colours): Svg {
  const body = 'M20-66C74-92 82-190 56-300H112C136-210 140-130 206-78C290-24 318 62 272 124C222 186 92 166 20 108Z';
  return group(
    'translate(0 5)',
    shape('M-84-318Q86-338 256-318Q260-308 246-306L126-292H44L-74-306Q-88-308-84-318Z', paint.main),
    shape(body, paint.mainDome),
    stroke('M76-286C96-200 92-124 58-76', 7, WHITE, 0.3),
    shape('M236-52C300 2 314 70 272 124C248 154 206 164 160 160C250 130 282 50 236-52Z', paint.steel),
    stroke('M56-34C130-84 226-30 236 46C240 110 140 146 56 90Z', 3, INK, 0.4),
    stroke('M66 76C100 104 140 116 176 110', 7, accent),
    screw(78, -16),
    screw(214, 78),
    box(6, -74, 26, 188, 8, paint.accent),
    ...frontSpool(),
    shape(
      'M12-72C-10-130-90-158-236-160Q-262-142-236-120C-140-116-84-108-78-70V110C-84 148-140 156-216 160Q-242 182-216 198C-90 196-10 168 12 112Z',
      paint.main,
    ),
    stroke('M-210-146C-110-144-46-126-16-88', 5, WHITE, 0.4),
    shape('M-56-46L-14-30V70L-56 86Z', INK, 0.3),
    wire('M-250-146C-440-170-452 190-224 180', 9, '#c5ccd4'),
    disc(-240, -142, 25, paint.steel),
    disc(-240, -142, 12, paint.accentDome),
    disc(-220, 180, 18, paint.steel),
    disc(150, 26, 50, INK, 0.3),
    disc(148, 20, 45, paint.accent),
    stroke('M152 34L214 180L266 264', 30, INK, 0.2),
    wire('M148 20L222 166L278 246', 25, '#9aa3ae'),
    disc(148, 20, 28, paint.steel),
    disc(148, 20, 12, paint.rubber),
    group('translate(290 262)', knob),
  );
}

const paddleKnob = () =>
  group(
    'rotate(-34)',
    box(-20, -26, 40, 34, 6, paint.accent),
    box(-78, -4, 156, 68, 32, paint.rubber),
    stroke('M-50 12H50', 4, WHITE, 0.25),
  );

const ballKnob = () =>
  disc(8, 16, 68, paint.accentDome) + disc(14, 24, 30, paint.rubber) + stroke('M-42 0Q-32-34 2-38', 6, WHITE, 0.55);

export const spinningReel = (colours: Colours): Svg => spinningReelWith(paddleKnob(), colours);
export const seaReel = (colours: Colours): Svg => spinningReelWith(ballKnob(), colours);

const starDrag = () =>
  repeat(5, (spoke) =>
    group(`rotate(${spoke * 72 + 12})`, shape('M-30-20L-14-128Q0-142 14-128L30-20Z', paint.accent)),
  ) + disc(0, 0, 48, paint.accentDome);

const crankKnob = (y: number, fill: string) =>
  group(
    `translate(228 ${y})`,
    box(0, -15, 34, 30, 4, paint.accent),
    shape('M28-22C60-22 76-52 118-52Q146-52 146-22V22Q146 52 118 52C76 52 60 22 28 22Z', fill),
    box(140, -24, 12, 48, 5, paint.accent),
  );

const twinCrank = (knobFill: string) => [
  box(110, 22, 120, 46, 6, paint.steel),
  group('translate(176 45) scale(.36 1)', starDrag()),
  shape('M208-172Q224-196 240-172L250 45L240 262Q224 286 208 262L200 45Z', paint.steel),
  repeat(6, (hole) => oval(225, 45 + (hole < 3 ? -1 : 1) * (72 + (hole % 3) * 40), 7, 13, INK, 0.75)),
  box(238, 19, 26, 52, 8, paint.accent),
  crankKnob(-160, knobFill),
  crankKnob(250, knobFill),
];

/** Seen from above, as it sits on the rod. */
export function baitcaster({ accent }: Colours): Svg {
  const body =
    'M-110-262C-210-262-268-226-306-120C-350 0-346 130-290 208C-264 240-222 240-204 214H-8C14 248 84 246 112 196C150 120 144-20 104-110C70-216 0-262-110-262Z';
  return group(
    'translate(-22 -14) scale(1.08)',
    box(90, -86, 66, 62, 12, paint.accent),
    repeat(6, (ridge) => stroke(`M126 ${-78 + ridge * 9}h26`, 2, INK, 0.35)),
    ...twinCrank(paint.rubber),
    shape(body, paint.mainDome),
    stroke('M-214-232C-248-120-250 90-236 226M-2-230C30-120 34 90 22 228', 4, INK, 0.5),
    stroke('M-262-150C-304-50-306 90-278 170M62-140C100-50 104 90 84 176', 8, accent),
    stroke('M-284-136C-316-60-326 10-322 70', 6, WHITE, 0.35),
    shape('M-182-216Q-108-240-34-216L-24-168H-192Z', INK),
    box(-184, -200, 152, 14, 5, paint.steel),
    box(-132, -220, 46, 50, 10, paint.accent),
    shape('M-200-150Q-108-170-16-150L-4-70Q-108-96-212-70Z', WHITE, 0.14),
    shape('M-216-50Q-108-84 0-50V214H-216Z', INK),
    windings(-190, -42, 164, 166),
    box(-208, -52, 20, 186, 7, paint.accent),
    box(-28, -52, 20, 186, 7, paint.accent),
    shape('M-206 146H-10V206Q-108 246-206 206Z', paint.rubber),
    repeat(3, (grip) => stroke(`M-170 ${168 + grip * 15}q62 12 124 0`, 3, WHITE, 0.2)),
    ring(-109, -196, 9, 4),
  );
}

export const leftBaitcaster = (colours: Colours): Svg => group('scale(-1 1)', baitcaster(colours));

export const roundReel = (): Svg =>
  group(
    'translate(-22 -20)',
    shape('M-130-270Q-100-296-70-270L-58 0L-70 290Q-100 316-130 290L-142 0Z', paint.steel),
    box(90, -90, 66, 58, 10, paint.steel),
    ...twinCrank(paint.cork),
    box(-346, -30, 50, 76, 12, paint.steel),
    box(-250, -186, 300, 26, 8, paint.steel),
    box(-250, 166, 300, 40, 12, paint.rubber),
    windings(-224, -122, 244, 260),
    box(-238, -150, 18, 316, 6, paint.steel),
    box(16, -150, 18, 316, 6, paint.steel),
    box(-122, -202, 42, 62, 10, paint.accent),
    box(-318, -196, 76, 412, 34, paint.main),
    box(38, -196, 88, 412, 34, paint.main),
    box(-260, -206, 24, 432, 9, paint.steel),
    box(32, -206, 24, 432, 9, paint.steel),
    stroke(ovalPath(-292, 10, 7, 130), 3, WHITE, 0.3),
    screw(92, -130),
    screw(92, 156),
  );
