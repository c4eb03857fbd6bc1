/**
 * Emulates the phone's text size setting, which react-native-web ignores, and returns a
 * function that undoes it. It runs in the page. The scaling props never reach the DOM, so
 * they are read from React's fibers. SVG text keeps its size, as it does on a phone.
 */
export async function emulateFontScale(fontScale) {
  const TEXT_SELECTOR = '[dir], [dir] span, input, textarea';

  /** The fiber of `element` and its ancestors, nearest first. */
  function listFibers(element) {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber$'),
    );
    const fibers = [];
    for (let fiber = element[key]; fiber; fiber = fiber.return)
      fibers.push(fiber);
    return fibers;
  }

  /** Updates the state of every mounted `useWindowDimensions`. */
  function setWindowFontScale(value) {
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
    for (const fiber of new Set(elements.flatMap(listFibers))) {
      for (let hook = fiber.memoizedState; hook; hook = hook.next) {
        const state = hook.queue?.lastRenderedState;
        if (state?.fontScale)
          hook.queue.dispatch({ ...state, fontScale: value });
      }
    }
  }

  function getScaledStyle(element) {
    const fibers = listFibers(element);
    const findProp = name =>
      fibers
        .map(fiber => fiber.memoizedProps?.[name])
        .find(value => value !== undefined);
    const multiplier =
      findProp('allowFontScaling') === false
        ? 1
        : Math.min(fontScale, findProp('maxFontSizeMultiplier') || Infinity);
    const scaleLength = length =>
      length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: scaleLength(fontSize),
      lineHeight: scaleLength(lineHeight),
    };
  }

  setWindowFontScale(fontScale);
  await new Promise(resolve => requestIdleCallback(resolve, { timeout: 500 }));
  // An animation overrides the inline styles that React owns without changing them.
  const animations = [...document.querySelectorAll(TEXT_SELECTOR)]
    .map(element => ({ element, style: getScaledStyle(element) }))
    .map(({ element, style }) => element.animate(style, { fill: 'forwards' }));

  return () => {
    animations.forEach(animation => animation.cancel());
    setWindowFontScale(1);
  };
}
