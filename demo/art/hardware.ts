import { INK, WHITE } from './materials';
import { disc, group, ovalPath, repeat, type Svg, shape, stroke } from './svg';

const STEEL = '#8b949f';

/** A round metal wire: a dark edge, a body and a line of light. */
export const wire = (d: string, width: number, colour = STEEL): Svg =>
  stroke(d, width + 2, '#3b4149') +
  stroke(d, width - 1, colour) +
  group(`translate(${-width / 7} ${-width / 7})`, stroke(d, width / 3.5, WHITE, 0.75));

export const ring = (x: number, y: number, radius: number, width = 6): Svg => wire(ovalPath(x, y, radius), width);

export const screw = (x: number, y: number): Svg => disc(x, y, 8, '#cfd5dc') + stroke(`M${x - 4} ${y - 3}l8 6`, 2, INK);

export const eye = (x: number, y: number, radius: number, iris = '#f6c431'): Svg =>
  disc(x, y, radius * 1.14, INK, 0.75) +
  disc(x, y, radius, iris) +
  disc(x - radius * 0.08, y, radius * 0.6, INK) +
  disc(x - radius * 0.3, y - radius * 0.32, radius * 0.22, WHITE);

const bend = (colour?: string) =>
  wire('M0 16V125C0 176 66 176 66 122V108', 8, colour) + shape('M71 114L64 66L49 110L61 106V114Z', '#59616b');

/** Hooks hang down from their eye, which is at the origin. */
export const singleHook = (colour?: string): Svg => bend(colour) + wire(ovalPath(0, 4, 12), 6, colour);

export const treble = (x: number, y: number, degrees: number, scale = 1): Svg =>
  group(
    `translate(${x} ${y}) rotate(${degrees}) scale(${scale})`,
    ring(0, 8, 17, 5),
    group('translate(0 30) scale(.85)', group('scale(-1 1)', bend()), group('scale(.35 1.06)', bend()), singleHook()),
  );

/** Strands that fan out to the right of the origin. */
export const skirt = (length: number, colours: string[]): Svg =>
  repeat(22, (index) => {
    const spread = (index - 10.5) * 7;
    const reach = length * (0.78 + ((index * 7) % 5) * 0.055);
    const strand = `M0 ${spread / 8}Q${reach / 2} ${spread * 0.9} ${reach} ${spread + ((index * 5) % 4) * 8}`;
    return stroke(strand, 7, colours[index % colours.length] ?? WHITE);
  });
