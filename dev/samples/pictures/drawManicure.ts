import { freeEdgeOf, glossOutline, nailOutline } from '@/components/nails/nailOutline';
import { SWATCHES } from '@/theme/nailColors';
import type { PhotoSide } from '@/types/portfolio';

import type { Coat, Look } from './looks';
import { repeatMarkup, getNoise } from './nailDesigns';

const PICTURE_SIZE = { width: 1080, height: 1440 };

const SKINS = [
  { light: '#FBE0CF', mid: '#F0C4AA', dark: '#CE9478', nail: '#F2C2BA' },
  { light: '#EBC19E', mid: '#D9A57F', dark: '#AE7550', nail: '#E6B3A3' },
  { light: '#FDE8DC', mid: '#F5CFBC', dark: '#D8A28C', nail: '#F5C9C4' },
  { light: '#B98460', mid: '#9E6A47', dark: '#6C4129', nail: '#D3A08C' },
] as const;
type Skin = (typeof SKINS)[number];

/** In paint order, from the little finger to the index finger. */
const FINGERS = [
  { x: -45, y: 46, angle: -7, scale: 0.82 },
  { x: -19, y: 10, angle: -3, scale: 0.96, isRing: true },
  { x: 13, y: 0, angle: 0.5, scale: 1 },
  { x: 44, y: 15, angle: 4, scale: 0.96 },
];

const FINGER_PATH =
  'M-17 230C-16 150-15.5 115-16.5 84C-16.5 66-15 52-14.5 42C-14 30-13.6 24-13.2 16C-12.8 6-7.5 0 0 0S12.8 6 13.2 16C13.6 24 14 30 14.5 42C15 52 16.5 66 16.5 84C15.5 115 16 150 17 230Z';
const CREASES_PATH = 'M-6 42q6-2 12 0M-4 45q4 1 8 0M-7 79q7-3 14 0M-9 83q9-1 18 0M-6 87q6 2.5 12 0';
const RING =
  '<path d="M-16 116Q0 109 16 116" fill="none" stroke="url(#gold)" stroke-width="3" stroke-linecap="round"/><circle cy="112" r="4" fill="url(#pearl)" stroke="#C39A38" stroke-width=".7"/>';

const drawStops = (...colors: string[]) =>
  repeatMarkup(
    colors.length,
    (index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${colors[index]}"/>`,
  );

const drawDefinitions = ({ light, mid, dark }: Skin) => `
  <linearGradient id="skin">${drawStops(dark, mid, light, light, light, mid, mid, dark)}</linearGradient>
  <linearGradient id="curve">${drawStops('#00000038', '#00000000', '#FFFFFF1C', '#FFFFFF00', '#00000010', '#00000048')}</linearGradient>
  <linearGradient id="gold">${drawStops('#9A7424', '#F8E3A0', '#D0A640', '#8A6420')}</linearGradient>
  <linearGradient id="mist" x2="0" y2="1">${drawStops('#FFFFFF', '#FFFFFFB0', '#FFFFFF00')}</linearGradient>
  <radialGradient id="glow">${drawStops('#FFFFFFC8', '#FFFFFF48', '#FFFFFF00')}</radialGradient>
  <radialGradient id="flush">${drawStops('#E0606038', '#E0606000')}</radialGradient>
  <radialGradient id="shade">${drawStops('#30101050', '#30101028', '#30101000')}</radialGradient>
  <radialGradient id="pearl" fx=".32" fy=".3">${drawStops('#FFFFFF', '#F8F0E8', '#CDBDB2')}</radialGradient>
  <filter id="soft" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="4"/></filter>`;

/** Background of an after picture. */
function drawSatin(color: string, variant: number): string {
  const folds = repeatMarkup(9, (index) => {
    const [y, sway] = [index * 30 - 20, 20 + getNoise(index, variant + 2) * 34];
    const stroke = index % 2 ? '#00000020' : '#FFFFFF55';
    return `<path d="M-20 ${y + 50}C30 ${y + sway + 20} 90 ${y - sway} 180 ${y - 20}" stroke="${stroke}" stroke-width="${8 + getNoise(index, 5) * 9}"/>`;
  });
  const pearls = repeatMarkup(7, (index) => {
    const x = (index % 2 ? 134 : 6) + getNoise(index, variant + 3) * 20;
    const [y, r] = [
      10 + index * 17 + getNoise(index, variant + 9) * 12,
      2 + getNoise(index, 4) * 2.6,
    ];
    return `<circle cx="${x + r / 2}" cy="${y + r * 0.7}" r="${r * 1.4}" fill="url(#shade)"/><circle cx="${x}" cy="${y}" r="${r}" fill="url(#pearl)"/>`;
  });
  return `<rect width="162" height="216" fill="${color}"/><g fill="none" filter="url(#soft)">${folds}</g>${pearls}`;
}

/** Background of a before picture. */
const TOWEL = `<rect width="162" height="216" fill="#D9D6D2"/>${repeatMarkup(60, (index) => `<path d="M0 ${index * 4 - 16}l162 14" stroke="#FFFFFF38" stroke-width="1.6"/>`)}`;

function drawNail(id: string, outline: string, color: string, art: string, skin: Skin): string {
  return `<clipPath id="${id}"><path d="${outline}"/></clipPath>
    <path d="M-10.6 8V15C-10.6 23.5-6 27.8 0 27.8S10.6 23.5 10.6 15V8" fill="none" stroke="${skin.dark}" stroke-width="1.2" stroke-linecap="round" opacity=".45"/>
    <path d="${outline}" fill="${color}"/><g clip-path="url(#${id})">${art}</g><path d="${outline}" fill="url(#curve)"/>`;
}

function drawBareNail(id: string, finger: number, skin: Skin): string {
  const tipDepth = 2 + getNoise(finger, 3) * 2.5;
  const art = `<path d="M-11 ${tipDepth + 5}Q0 ${tipDepth - 5} 11 ${tipDepth + 4}V-9H-11Z" fill="#F6EAD8"/><ellipse cy="27" rx="6.5" ry="5.5" fill="#FFFFFF70"/><path d="M-4 8V20M1 6V18M5 9V19" stroke="#FFFFFF30" stroke-width=".6"/>`;
  return drawNail(id, nailOutline(finger % 2 ? 'round' : 'squoval', 'short'), skin.nail, art, skin);
}

function drawPaintedNail(id: string, { shape, length }: Look, coat: Coat, skin: Skin): string {
  const art = coat.design?.(freeEdgeOf(shape, length)) ?? '';
  const gloss = `<path d="${glossOutline(shape, length)}" fill="#FFFFFFD8"/><ellipse cx="-3.5" cy="10" rx="4.5" ry="13" fill="url(#glow)" opacity=".35"/><ellipse cx="6" cy="17" rx=".7" ry="2.6" fill="#FFFFFF60"/>`;
  return drawNail(id, nailOutline(shape, length), SWATCHES[coat.swatch], art, skin) + gloss;
}

/** Returns an SVG close-up of four fingers. `variant` selects the skin tone, tilt and background folds. */
export function drawManicure(look: Look, side: PhotoSide, variant: number): string {
  const skin = SKINS[variant % SKINS.length] as Skin;
  const isAfter = side === 'after';
  const drawEachFinger = (draw: (finger: number, isRing?: boolean) => string) =>
    FINGERS.map(
      ({ x, y, angle, scale, isRing }, index) =>
        `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${draw(index, isRing)}</g>`,
    ).join('');

  const shadow = drawEachFinger(() => `<path d="${FINGER_PATH}"/>`);
  const fingers = drawEachFinger((index, isRing) => {
    const coat = (isRing && look.accent) || look.main;
    return `<path d="${FINGER_PATH}" fill="url(#skin)"/><ellipse cy="26" rx="13" ry="20" fill="url(#flush)"/><ellipse cy="83" rx="14" ry="14" fill="url(#flush)" opacity=".6"/>
      <path d="${CREASES_PATH}" fill="none" stroke="${skin.dark}" stroke-width=".5" stroke-linecap="round" opacity=".45"/>
      ${isAfter ? drawPaintedNail(`nail${index}`, look, coat, skin) : drawBareNail(`nail${index}`, index, skin)}${isAfter && isRing ? RING : ''}`;
  });

  const tilt = isAfter ? [-16, 14, -8][variant % 3] : -3;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIZE.width}" height="${PICTURE_SIZE.height}" viewBox="0 0 162 216">
    <defs>${drawDefinitions(skin)}</defs>${isAfter ? drawSatin(look.backgroundColor, variant) : TOWEL}
    <g transform="translate(81 56) rotate(${tilt} 0 24) scale(.94)">
      <g transform="translate(5 6)" fill="#301010" opacity=".35" filter="url(#soft)">${shadow}</g>${fingers}
    </g></svg>`;
}
