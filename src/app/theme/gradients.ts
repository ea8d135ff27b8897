interface GradientDefinition {
  colors: readonly [string, string, ...string[]];
  locations?: readonly [number, number, ...number[]];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
}

export type GradientName =
  'brand' | 'action' | 'neutral' | 'page' | 'header' | 'photoTop' | 'tabBar';

export type Gradients = Record<GradientName, GradientDefinition>;

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

// Every stop of brand, action and neutral keeps a 4.5:1 contrast with the text drawn over it.
export const lightGradients: Gradients = {
  brand: { colors: ['#107D58', '#0F6F50', '#0C4A38'], locations: [0, 0.42, 1], ...DIAGONAL },
  action: { colors: ['#12865F', '#0E684B'], ...DIAGONAL },
  neutral: { colors: ['#5A7069', '#33443F'], ...DIAGONAL },
  page: { colors: ['#F3F8F8', '#F3F8F8'] },
  header: {
    colors: ['#0C4A38', '#0F6F50', '#12865F', 'rgba(23, 166, 114, 0)'],
    locations: [0, 0.45, 0.74, 1],
  },
  photoTop: { colors: ['rgba(13, 30, 25, 0.55)', 'rgba(13, 30, 25, 0)'] },
  tabBar: { colors: ['rgba(243, 248, 248, 0)', '#F3F8F8'], locations: [0, 0.6] },
};

export const darkGradients: Gradients = {
  ...lightGradients,
  page: { colors: ['#0A261E', '#09201A', '#081C16'], locations: [0, 0.3, 0.7] },
  tabBar: { colors: ['rgba(8, 28, 22, 0)', '#081C16'], locations: [0, 0.6] },
};
