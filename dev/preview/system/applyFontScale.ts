import { Dimensions, type TextProps } from 'react-native';

/** Holds the fields of a React fiber that this file reads. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/**
 * Reads the limit from the components that rendered `element`, because
 * react-native-web passes neither prop on to the DOM.
 */
function readMaxFontScale(element: HTMLElement): number | undefined {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$')
  )?.[1];
  let fiber = hostFiber?.return;
  while (fiber && typeof fiber.type !== 'string') {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false) return 1;
    if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return undefined;
}

function setTextScale(element: HTMLElement, scale: number) {
  element.style.setProperty('text-size-adjust', `${scale * 100}%`);
}

function limitTextScales(fontScale: number) {
  // react-native-web sets `dir` on every Text and TextInput.
  for (const element of document.querySelectorAll<HTMLElement>('[dir]')) {
    const maxFontScale = readMaxFontScale(element);
    if (maxFontScale) setTextScale(element, Math.min(fontScale, maxFontScale));
  }
}

/**
 * Imitates the system's text size setting. Chromium honours `text-size-adjust`
 * only under mobile emulation.
 */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  setTextScale(document.body, fontScale);
  new MutationObserver(() => limitTextScales(fontScale)).observe(
    document.body,
    { childList: true, subtree: true }
  );

  // react-native-web reports a scale of 1 again after every resize.
  const reportFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
