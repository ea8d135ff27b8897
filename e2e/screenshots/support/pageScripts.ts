/** Functions that run in the page, so they cannot use imports or module constants. */

export function finishTransitions() {
  for (const animation of document.getAnimations()) {
    if (animation instanceof CSSTransition) {
      animation.finish();
    }
  }
}

/** Scrolls the topmost list down by almost its height. Returns false at its end. */
export function scrollToNextPage() {
  const OVERLAP_PIXELS = 130;
  const MIN_REMAINING_PIXELS = 24;
  const topLayer = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const container =
    document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.6)
      .find(
        element =>
          topLayer.contains(element) &&
          /auto|scroll/.test(getComputedStyle(element).overflowY) &&
          element.tagName !== 'TEXTAREA' &&
          element.scrollHeight > element.clientHeight,
      ) ?? document.documentElement;
  const { scrollHeight, scrollTop, clientHeight } = container;
  if (scrollHeight - scrollTop - clientHeight < MIN_REMAINING_PIXELS) {
    return false;
  }
  container.scrollTop += Math.max(clientHeight - OVERLAP_PIXELS, clientHeight / 2);
  return true;
}

/**
 * Applies the system font scale as a phone does. react-native-web ignores `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from the React element that rendered each text.
 */
export function applyFontScale(fontScale: number) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey].return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return fontScale;
  }

  const texts = [
    ...document.querySelectorAll(':is([dir=auto], [dir=auto] span):not([data-scaled])'),
  ].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = Math.min(fontScale, getMaxScale(element));
    element.dataset.scaled = '';
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}
