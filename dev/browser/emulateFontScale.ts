import { Dimensions } from 'react-native';

import { getComponentProp } from './getComponentProp';

const TEXT_SELECTOR = '[dir=auto]';
const DEFAULT_MINIMUM_FONT_SCALE = 0.3;
const SHRINK_STEP = 0.05;

/** Sizes text as a phone does at `fontScale`. It takes effect under Chromium's mobile emulation. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
  new MutationObserver(() =>
    document
      .querySelectorAll<HTMLElement>(TEXT_SELECTOR)
      .forEach((element) => scaleText(element, fontScale)),
  ).observe(document.body, { childList: true, characterData: true, subtree: true });
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const maximumScale =
    getComponentProp(element, 'allowFontScaling') === false
      ? 1
      : (getComponentProp<number>(element, 'maxFontSizeMultiplier') ?? fontScale);
  let scale = Math.min(fontScale, maximumScale);
  element.style.setProperty('text-size-adjust', `${scale * 100}%`);
  if (!getComponentProp(element, 'adjustsFontSizeToFit')) {
    return;
  }
  const minimumScale =
    scale * (getComponentProp<number>(element, 'minimumFontScale') ?? DEFAULT_MINIMUM_FONT_SCALE);
  while (element.scrollWidth > element.clientWidth && scale > minimumScale) {
    scale -= SHRINK_STEP;
    element.style.setProperty('text-size-adjust', `${scale * 100}%`);
  }
}
