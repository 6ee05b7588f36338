export const sizes = {
  touchTarget: 44,
  control: 48,
  tile: 64,
  maxContentWidth: 600,
  maxDialogWidth: 420,
};

/** Durations are in milliseconds. */
export const motion = {
  pressDuration: 90,
  transitionDuration: 180,
  overlayDuration: 240,
  progressDuration: 300,
  loopDuration: 1000,
  pressedScale: 0.95,
  dropTargetScale: 1.14,
  spring: { damping: 18, stiffness: 280, mass: 0.8 },
};
