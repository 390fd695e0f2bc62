import { Dimensions } from 'react-native';

/**
 * Scales text as a phone's text size setting does, up to each element's
 * `maxFontSizeMultiplier`; react-native-web has no such setting.
 */
export function scaleText(fontScale: number): void {
  interface Fiber {
    return: Fiber | null;
    memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
  }

  // react-native-web drops these props, so they are read from the element's React ancestors.
  function getScaleLimit(element: HTMLElement): number {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey) : null;
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return maxFontSizeMultiplier ?? 1;
      }
    }
    return Infinity;
  }

  function scaleNewElements() {
    const selector = ':is([dir="auto"], [dir="auto"] > span, input, textarea):not([data-scaled])';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const scale = Math.min(fontScale, getScaleLimit(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = '';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }
  }

  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }

  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(scaleNewElements).observe(document.body, { childList: true, subtree: true });
}
