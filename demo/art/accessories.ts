import { ring, screw, singleHook, wire } from './hardware';
import { crankbait, metalJigs, minnow, popper, softBaits, spoons } from './lures';
import { type Colours, INK, paint, WHITE } from './materials';
import { box, darker, disc, faded, group, inside, oval, ovalPath, repeat, type Svg, shape, stroke } from './svg';

export const tackleBox = ({ main }: Colours): Svg =>
  [
    stroke('M-130-170V-232Q-130-262-100-262H100Q130-262 130-232V-170', 30, '#24272d'),
    box(-92, -286, 184, 48, 22, paint.accent),
    shape('M-350-20H350L326 240Q322 270 292 270H-292Q-322 270-326 240Z', paint.main),
    repeat(7, (rib) => box(-252 + rib * 80, 130, 24, 110, 12, darker(main, 0.42))),
    shape('M-296-190H296Q322-190 330-164L362-30H-362L-330-164Q-322-190-296-190Z', paint.detail),
    repeat(2, (lid) => faded(0.25, box(-276 + lid * 300, -160, 252, 84, 12, INK))),
    box(-372, -44, 744, 46, 16, paint.rubber),
    repeat(2, (latch) =>
      group(
        `translate(${-220 + latch * 440} 0)`,
        faded(0.3, box(-38, -54, 84, 140, 14, INK)),
        box(-42, -66, 84, 140, 14, paint.accent),
        box(-26, 30, 52, 12, 6, WHITE),
      ),
    ),
    box(-84, 32, 168, 56, 12, paint.steel),
    shape('M-52 60C-28 38 12 40 30 56L52 44V76L30 64C12 80-28 82-52 60Z', INK, 0.8),
  ].join('');

export const lureTray = (colours: Colours): Svg =>
  [
    repeat(2, (latch) => box(-250 + latch * 380, 270, 120, 50, 12, paint.accent)),
    box(-380, -296, 760, 592, 36, '#b9c8ce'),
    box(-372, -290, 744, 574, 30, '#eef4f5'),
    ...[minnow, crankbait, spoons, softBaits, popper, metalJigs].map((lure, cell) =>
      group(
        `translate(${-178 + (cell % 2) * 356} ${-182 + Math.floor(cell / 2) * 180})`,
        box(-170, -84, 340, 168, 14, '#aebfc6'),
        box(-166, -76, 336, 160, 14, '#d3dfe3'),
        group(`scale(${[0.38, 0.36, 0.24, 0.27, 0.38, 0.26][cell]})`, lure(colours)),
      ),
    ),
    shape('M-140-290H40L-250 284H-372V170Z', WHITE, 0.2),
  ].join('');

export function pliers({ accent }: Colours): Svg {
  const half = [
    shape('M-3-380Q10-388 18-370L62-150Q76-90 40-40L-40 40L-76 10L-30-90L-3-170Z', paint.steel),
    repeat(9, (tooth) => stroke(`M0 ${-350 + tooth * 14}h10`, 3, INK, 0.45)),
    stroke('M-52 16C-140 110-150 230-112 350', 62, INK),
    shape('M-72-6C-168 100-180 236-140 358Q-106 392-84 342C-118 226-110 122-30 38Z', paint.mainDome),
    stroke('M-108 106C-132 170-134 240-120 306', 14, accent),
    stroke('M-84 28C-120 70-142 120-150 170', 5, WHITE, 0.4),
  ].join('');
  return group(
    'rotate(36)',
    wire('M-84 96L-44 112L-30 80L-10 114L10 80L30 114L44 84L84 96', 5),
    half,
    group('scale(-1 1)', half),
    stroke('M0-378V-250M0-190V-120', 4, INK, 0.7),
    oval(0, -220, 9, 32, INK, 0.7),
    disc(0, -72, 48, paint.steel),
    disc(0, -72, 28, paint.accentDome),
    screw(0, -72),
  );
}

export function lipGrip({ accent }: Colours): Svg {
  const jaw = wire('M-190-20C-250-110-380-104-384-6', 24, '#aab3bd');
  return group(
    'rotate(42)',
    stroke('M290 0C400-110 470-40 440 40S340 70 290 0', 12, accent),
    jaw,
    group('scale(1 -1)', jaw),
    box(-200, -22, 260, 44, 6, paint.steel),
    repeat(9, (mark) => stroke(`M${-20 + mark * 8}-18v${mark % 2 ? 10 : 18}`, 2, INK)),
    box(-240, -50, 110, 100, 26, paint.main),
    screw(-204, -22),
    screw(-204, 22),
    shape('M-100-40H-36V-96Q-40-118-62-108Q-56-66-100-40ZM-100 40H-36V96Q-40 118-62 108Q-56 66-100 40Z', paint.accent),
    box(-112, -42, 84, 84, 12, paint.accent),
    box(50, -54, 240, 108, 36, paint.rubber),
    repeat(4, (band) => box(88 + band * 46, -54, 18, 108, 4, paint.main)),
    box(280, -38, 24, 76, 8, paint.accent),
  );
}

export function landingNet({ main }: Colours): Svg {
  const hoop = 'M0 70C-90 30-230-90-220-250C-210-420 210-420 220-250C230-90 90 30 0 70Z';
  const bag = 'M-214-290C-60-380 200-380 290-250C380-110 250 40 0 70C-100 20-230-100-214-290Z';
  const mesh = repeat(34, (cord) =>
    stroke(`M${-760 + cord * 36}-400q180 320 500 500M${860 - cord * 36}-400q-180 320-500 500`, 4, '#23272d', 0.85),
  );
  return group(
    'translate(-20 -10) rotate(36) scale(.95)',
    shape(bag, INK, 0.1),
    inside(bag, mesh),
    stroke(bag, 4, '#23272d'),
    wire(hoop, 22, main),
    group(
      'rotate(90)',
      box(60, -17, 260, 34, 4, paint.main),
      box(44, -30, 70, 60, 14, paint.accent),
      box(260, -27, 200, 54, 20, paint.rubber),
      box(250, -24, 16, 48, 4, paint.accent),
      ring(476, 0, 16),
    ),
  );
}

export const floats = ({ accent }: Colours): Svg =>
  repeat(4, (index) => {
    const girth = 36 + (index % 2) * 18;
    const body = `M0-130C${girth}-110 ${girth * 1.5}-20 ${girth * 0.7} 70Q14 130 0 190Q-14 130 ${-girth * 0.7} 70C${-girth * 1.5}-20 ${-girth}-110 0-130Z`;
    return group(
      `translate(${-240 + index * 160} ${index % 2 ? -10 : 20}) rotate(${(index - 1.5) * 4})`,
      stroke('M0 150V330', 7, INK),
      ring(0, 340, 8, 4),
      repeat(7, (band) => box(-7, -350 + band * 33, 14, 34, 3, ['#f0452b', '#f7e12d', '#43c04a'][band % 3] ?? INK)),
      shape(body, index % 2 ? paint.mainDome : paint.cork),
      inside(body, box(-90, -140, 180, 80, 0, accent), box(-90, -62, 180, 14, 0, WHITE), box(-90, -48, 180, 6, 0, INK)),
      shape(body, paint.sideGloss),
    );
  });

export const hookCard = ({ main, accent }: Colours): Svg =>
  [
    box(-280, -360, 560, 720, 26, main),
    box(-250, -170, 500, 500, 16, '#f6f3ea'),
    shape('M-280-226Q-100-280 40-232T280-250V-222Q140-160 20-204T-280-200Z', accent),
    box(-56, -334, 112, 26, 13, WHITE),
    disc(200, -292, 40, WHITE),
    stroke(ovalPath(200, -292, 22), 9, accent),
    repeat(8, (index) =>
      group(
        `translate(${-204 + (index % 4) * 116} ${-130 + Math.floor(index / 4) * 232}) scale(1.05)`,
        oval(36, 172, 36, 6, INK, 0.1),
        singleHook(index < 4 ? '#4a515b' : '#d3a033'),
      ),
    ),
    shape('M-60-360H110L-280 250V-20Z', WHITE, 0.13),
  ].join('');
