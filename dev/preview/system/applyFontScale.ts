import { Dimensions } from 'react-native';

/**
 * Imitates the system's text size setting. Chromium honours `text-size-adjust`
 * only under mobile emulation, and `maxFontSizeMultiplier` has no effect.
 */
export function applyFontScale(fontScale: number): void {
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);

  // react-native-web reports a scale of 1 again after every resize.
  const reportFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
