/** A picture that she posts is her salon's, so it follows neither the app's palette nor its theme. */
export const POSTER_PALETTES = {
  cream: { ground: '#F8F1E7', tint: '#EFE2CF', ink: '#3A2C25', accent: '#A67C33' },
  blush: { ground: '#FBE9E8', tint: '#F5D3D4', ink: '#5A2434', accent: '#B9566F' },
  sage: { ground: '#EBF0E6', tint: '#D6E0CE', ink: '#25392D', accent: '#62805A' },
  navy: { ground: '#132B47', tint: '#1E3E62', ink: '#FBF6EA', accent: '#E6C469' },
};
export type PosterPaletteName = keyof typeof POSTER_PALETTES;
export type PosterPalette = (typeof POSTER_PALETTES)[PosterPaletteName];

export const POSTER_PALETTE_NAMES = Object.keys(POSTER_PALETTES) as PosterPaletteName[];
