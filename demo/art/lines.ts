import { type Colours, INK, paint, WHITE } from './materials';
import { box, darker, disc, group, inside, ovalPath, repeat, type Svg, shape, stroke } from './svg';

const SPOOL_DEPTH = 150;

const labelOf = ({ main, accent }: Colours) =>
  disc(0, 0, 236, WHITE) +
  inside(
    ovalPath(0, 0, 228),
    disc(0, 0, 228, paint.mainDome),
    shape('M-240 60C-120-10 40 150 240 20V240H-240Z', INK, 0.8),
    stroke('M-240 48C-120-22 40 138 240 8', 16, accent),
    group(
      'translate(0 -136)',
      shape('M-96 0C-50-46 30-42 66-8L104-34L94 0L104 34L66 8C30 42-50 46-96 0Z', WHITE),
      disc(-62, -6, 6, main),
    ),
    box(-84, 130, 168, 20, 10, WHITE),
    box(-54, 164, 108, 12, 6, accent),
  ) +
  disc(0, 0, 54, paint.steel) +
  disc(0, 0, 38, INK);

/** Turned a little, so that both the label and the line show. */
export const lineSpool = (colours: Colours): Svg =>
  group(
    'translate(-66 0) scale(.86 1.04)',
    disc(SPOOL_DEPTH, 0, 300, paint.rubber),
    stroke(ovalPath(SPOOL_DEPTH, 0, 296), 4, WHITE, 0.3),
    repeat(24, (turn) => {
      const x = SPOOL_DEPTH - turn * 6;
      return disc(x, 0, 274, paint.main) + stroke(ovalPath(x, 0, 274), 1.5, INK, 0.28);
    }),
    stroke('M110 270C250 370 400 330 450 230S540 150 540 250', 5, darker(colours.main, 0.08)),
    disc(10, 0, 300, INK),
    disc(0, 0, 300, paint.rubber),
    repeat(12, (slot) => group(`rotate(${slot * 30})`, stroke('M-40-262Q0-268 40-262', 18, colours.main, 0.85))),
    stroke(ovalPath(0, 0, 296), 4, WHITE, 0.3),
    labelOf(colours),
    shape('M-250-150A292 292 0 0 1 60-286L-286 60A292 292 0 0 1-250-150Z', WHITE, 0.12),
  );

export const linePair = (colours: Colours): Svg =>
  group('translate(120 -140) scale(.72)', lineSpool(colours)) +
  group('translate(-130 130) rotate(-14) scale(.76)', lineSpool(colours));
