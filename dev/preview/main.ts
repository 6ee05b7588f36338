import { registerRootComponent } from 'expo';

import { getApiUrl } from '../apiAddress';
import { Gallery } from '../gallery/Gallery';
import { startApp } from './startApp';
import { applyFontScale } from './system/applyFontScale';
import { emulateLayoutEvents } from './system/emulateLayoutEvents';
import { emulateListScheduling } from './system/emulateListScheduling';
import { emulatePressCancellation } from './system/emulatePressCancellation';
import { emulateTouchScrolling } from './system/emulateTouchScrolling';

/** Loads this page again in a frame, so that the app's window is phone-sized. */
function showPhoneFrame() {
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Tiledrop',
    src: location.href,
  });
  frame.addEventListener('load', () => frame.focus());
  document.body.classList.add('desktop');
  document.getElementById('root')?.append(frame);
}

const parameters = new URLSearchParams(location.search);
const isDesktopWindow = matchMedia(
  '(min-width: 800px) and (pointer: fine)'
).matches;

applyFontScale(Number(parameters.get('fontScale') ?? 1));
emulateLayoutEvents();
emulateListScheduling();
emulatePressCancellation();
emulateTouchScrolling();

if (parameters.has('gallery')) {
  registerRootComponent(Gallery);
} else if (isDesktopWindow) {
  showPhoneFrame();
} else {
  void startApp({
    apiUrl: parameters.get('apiUrl') ?? getApiUrl(location.hostname),
    isMountDeferred: parameters.has('deferMount'),
  });
}
