/**
 * Runs in the page. Sets `fontScale` in the state of every mounted `useWindowDimensions`, and
 * returns whether any changed.
 */
async function dispatchFontScale(fontScale) {
  const root = document.getElementById('root');
  const containerKey = Object.keys(root).find((key) => key.startsWith('__reactContainer'));
  const fibers = [root[containerKey].stateNode.current];
  let hasChanged = false;
  for (const fiber of fibers) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (hook.queue && (hook.memoizedState?.fontScale ?? fontScale) !== fontScale) {
        hasChanged = true;
        hook.queue.dispatch((dimensions) => ({ ...dimensions, fontScale }));
      }
    }
    fibers.push(...[fiber.child, fiber.sibling].filter(Boolean));
  }
  if (hasChanged) await new Promise(requestAnimationFrame);
  return hasChanged;
}

/** Runs in the page. Scales each text and input, up to the limit that its props set. */
function scaleTextElements(fontScale) {
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  // A finished animation overrides React's inline styles, and cancelling it restores them.
  const id = 'font-scale';
  for (const animation of document.getAnimations()) if (animation.id === id) animation.cancel();
  if (fontScale === 1) return;

  const elements = [...document.body.querySelectorAll('[dir], [dir] span, input, select')];
  const keyframes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaleLength = (length) => length.replace(/[\d.]+/, (size) => size * getScale(element));
    return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  });
  elements.forEach((element, index) => element.animate(keyframes[index], { id, fill: 'forwards' }));
}

/**
 * Applies a phone's text size to the mounted components; 1 restores the default.
 * react-native-web fixes `fontScale` at 1 and drops the scaling props, so this reads React's tree.
 */
export async function setFontScale(page, fontScale) {
  // A component that the change mounts starts at 1, and needs another pass.
  let hasChanged = true;
  while (hasChanged) hasChanged = await page.evaluate(dispatchFontScale, fontScale);
  await page.evaluate(scaleTextElements, fontScale);
}
