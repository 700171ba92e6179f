// A browser has no system text size. This scales text as a phone does: by `fontScale`, up to each
// Text's own `maxFontSizeMultiplier`.

function scaleText(fontScale) {
  function limitOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (fiber = fiber.return; fiber && !fiber.stateNode?.tagName; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return fontScale;
  }
  new MutationObserver(() => {
    const texts = [
      ...document.querySelectorAll(':is([dir=auto], [dir=auto] span):not([data-scaled])'),
    ];
    // Inner texts first, or what they inherit would be scaled twice.
    for (const element of texts.reverse()) {
      element.dataset.scaled = true;
      const scale = Math.min(fontScale, limitOf(element.closest('[dir=auto]')));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

export async function enlargeText(page, fontScale) {
  await page.addInitScript(scaleText, fontScale);
  // react-native-web always reports a scale of 1.
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale:1\b/g, `fontScale:${fontScale}`);
    await route.fulfill({ response, body });
  });
}
