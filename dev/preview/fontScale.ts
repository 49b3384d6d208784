/** Emulates the phone's font size setting, which react-native-web does not have. */
import { Dimensions } from 'react-native';

import { rootElement } from './mount';

const scaledElements = new WeakSet<Element>();

function scaleTextElements(fontScale: number): void {
  for (const element of rootElement.querySelectorAll<HTMLElement>('[style*="font-size"], input')) {
    if (!scaledElements.has(element)) {
      scaledElements.add(element);
      const scale = Math.min(fontScale, readMaxFontSizeMultiplier(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }
}

/** react-native-web drops the font scaling props, so they are read from the components that rendered `element`. */
function readMaxFontSizeMultiplier(element: Element): number {
  let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1].return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  // react-native-web resets the scale whenever the window is resized.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  new MutationObserver(() => scaleTextElements(fontScale)).observe(rootElement, {
    childList: true,
    subtree: true,
  });
}
