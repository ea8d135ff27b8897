/** Reanimated skips these animations when the system's reduce-motion setting is on. */
export const motion = {
  pressSpring: { damping: 32, stiffness: 420, mass: 0.6, overshootClamping: true },
  releaseSpring: { damping: 30, stiffness: 320, mass: 0.7, overshootClamping: true },
  pressedScale: { button: 0.96, card: 0.975, row: 0.985, chip: 0.93, icon: 0.92 },
  durationMs: {
    digit: 160,
    image: 180,
    slide: 260,
    sheet: 320,
    fadeIn: 420,
    skeleton: 850,
    celebration: 1100,
    halo: 1500,
  },
  fadeInOffset: 14,
  staggerMs: 55,
  maxStaggerIndex: 8,
} as const;
