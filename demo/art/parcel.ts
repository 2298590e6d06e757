import { type Colours, INK, WHITE } from './materials';
import { box, faded, group, repeat, type Svg, scatter, shape, stroke } from './svg';

export const parcel = ({ main }: Colours): Svg =>
  [
    shape('M-360 220H360L336 290H-336Z', '#9c7040'),
    box(-360, -270, 720, 500, 8, '#cfa068'),
    stroke('M-358-20H358', 3, '#7d5830'),
    faded(0.75, box(-360, -66, 720, 92, 0, '#b07f42')),
    stroke('M-350-56H350', 4, WHITE, 0.25),
    group(
      'translate(-50 -210) rotate(2)',
      box(0, 0, 360, 400, 10, '#fdfdfb'),
      box(0, 0, 360, 58, 10, main),
      repeat(42, (bar) => box(26 + bar * 7.4, 80, 1.5 + Math.round(scatter(bar) * 2) * 2, 84, 0, INK)),
      stroke('M20 190H340', 2, INK),
      repeat(6, (row) => box(26, 214 + row * 27, 90 + scatter(row + 5) * 90, 10, 5, '#6b7078')),
      repeat(100, (cell) =>
        scatter(cell) > 0.45 ? box(230 + (cell % 10) * 11, 250 + Math.floor(cell / 10) * 11, 11, 11, 0, INK) : '',
      ),
    ),
    box(-300, 66, 130, 130, 10, '#d8352a'),
    shape('M-264 86H-206Q-204 136-231 142V168H-214V176H-256V168H-239V142Q-266 136-264 86Z', WHITE),
    repeat(2, (arrow) => stroke(`M${-270 + arrow * 60}-130v-84m-18 22l18-22l18 22`, 9, '#4c3419')),
  ].join('');
