import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { colorVariable, kebabCase, palettes } from './src/theme/palette';
import { fontSizes, radii, SPACING_UNIT } from './src/theme/tokens';

// Every size is in px, because a rem is 14 on a phone and 16 in a browser.
const inPixels = (sizes: Record<string, number>) =>
  Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));

const halfSteps = Array.from({ length: 193 }, (_, index) => index / 2);

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light).map((name) => [kebabCase(name), `var(${colorVariable(name)})`]),
      ),
    },
    fontSize: inPixels(fontSizes),
    borderRadius: inPixels(radii),
    spacing: inPixels({
      px: 1,
      ...Object.fromEntries(halfSteps.map((step) => [step, step * SPACING_UNIT])),
    }),
    extend: { borderWidth: { 1.5: '1.5px' } },
  },
} satisfies Config;
