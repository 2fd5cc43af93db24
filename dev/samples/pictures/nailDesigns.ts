import { SWATCHES } from '@/theme/nailColors';

/** Returns the SVG drawn over a base colour, in `nailOutline` coordinates. `tipY` is the y of the nail tip. */
export type Design = (tipY: number) => string;

const GOLDEN_ANGLE = 2.39996;

export const repeatMarkup = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Returns a deterministic pseudo-random number in [0, 1) for `index` and `seed`. */
export const getNoise = (index: number, seed: number): number =>
  Math.abs(Math.sin((index + 1) * GOLDEN_ANGLE * seed) * 997) % 1;

export const createFrenchDesign =
  (color: string): Design =>
  (tipY) =>
    `<path d="M-11 ${tipY + 19}Q0 ${tipY - 1} 11 ${tipY + 19}V-40H-11Z" fill="${color}"/>`;

export const drawOmbre: Design = (tipY) =>
  `<rect x="-11" y="${tipY}" width="22" height="${20 - tipY}" fill="url(#mist)"/>`;

export const drawGlitter: Design = (tipY) =>
  repeatMarkup(170, (index) => {
    const [x, y] = [getNoise(index, 3) * 20 - 10, tipY + getNoise(index, 7) * (27 - tipY)];
    const fill = index % 3 === 0 ? '#7A5420' : '#FFF8E1';
    return `<circle cx="${x}" cy="${y}" r="${0.2 + getNoise(index, 11) * 0.5}" fill="${fill}" opacity="${0.3 + getNoise(index, 5) * 0.6}"/>`;
  });

export const drawFoil: Design = (tipY) =>
  repeatMarkup(13, (index) => {
    const [x, y] = [getNoise(index, 3) * 16 - 8, tipY + 4 + getNoise(index, 13) * (16 - tipY)];
    return `<path d="M-1.6-.4 .2-1.7 1.8-.2.6 1.6-1 1Z" fill="${index % 2 ? '#E9C873' : '#C39A38'}" transform="translate(${x} ${y}) rotate(${index * 70}) scale(${0.5 + getNoise(index, 5)})"/>`;
  });

const drawDaisy = (x: number, y: number, size: number) =>
  `<g transform="translate(${x} ${y}) scale(${size})">${repeatMarkup(6, (index) => `<ellipse cy="-2.4" rx="1.1" ry="1.9" fill="#fff" transform="rotate(${index * 60})"/>`)}<circle r="1.2" fill="#F0BF3C"/></g>`;

export const drawDaisies: Design = (tipY) =>
  drawDaisy(3, 17, 1) + drawDaisy(-4, 7, 0.8) + drawDaisy(2.5, Math.min(tipY + 8, -1), 0.7);

export const drawDots: Design = () =>
  repeatMarkup(36, (index) => {
    const row = Math.floor(index / 4);
    return `<circle cx="${(index % 4) * 7 - 10.5 + (row % 2) * 3.5}" cy="${23 - row * 5.5}" r="1" fill="${SWATCHES.black}"/>`;
  });

export const drawHeart: Design = () =>
  `<path d="M0 15C-7 10-4 4.5 0 8 4 4.5 7 10 0 15Z" fill="${SWATCHES.red}"/>`;

export const drawStars: Design = () =>
  `<path d="M2 3q.6 4.4 5 5-4.4.6-5 5-.6-4.4-5-5 4.4-.6 5-5zM-3-6q.4 2.6 3 3-2.6.4-3 3-.4-2.6-3-3 2.6-.4 3-3zM-3 16q.3 1.7 2 2-1.7.3-2 2-.3-1.7-2-2 1.7-.3 2-2z" fill="#EACB78"/>`;

export const drawCatEye: Design = (tipY) =>
  `<ellipse rx="22" ry="7" fill="url(#glow)" transform="translate(0 ${(tipY + 27) / 2}) rotate(-52)"/>`;
