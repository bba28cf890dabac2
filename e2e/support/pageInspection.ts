// These functions run inside the page, so each is self-contained.

/**
 * Enlarges text as a phone's text size setting does, which the browser build ignores. Each text's
 * `maxFontSizeMultiplier` is read from its React props.
 */
export function scaleText(textScale) {
  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) return maxScale;
    }
    return textScale;
  }

  if (textScale === 1) return;
  for (const element of document.querySelectorAll(':is([dir="auto"], h1):not([data-scaled])')) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(textScale, findMaxScale(element));
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = '';
  }
}

/** Describes text that leaves the screen or its own box, and unnamed or small controls. */
export function findLayoutProblems() {
  function isInHorizontalScroller(element) {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowX === 'auto') return true;
    }
    return false;
  }

  function isOverflowing(element) {
    const { left, right } = element.getBoundingClientRect();
    const isOffScreen = left < -1 || right > window.innerWidth + 1;
    const isTruncatedOnPurpose = getComputedStyle(element).textOverflow === 'ellipsis';
    return (
      (isOffScreen && !isInHorizontalScroller(element)) ||
      (element.scrollWidth > element.clientWidth + 1 && !isTruncatedOnPurpose)
    );
  }

  function findVisible(selector) {
    return [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  }

  // A word of a sentence is as large as its type, and WCAG exempts such inline targets.
  function isTooSmall(element) {
    const isWord = element.dataset.testid?.endsWith('word');
    return !isWord && Math.min(element.offsetWidth, element.offsetHeight) < 48;
  }

  const controls =
    '[role="button"], [role="tab"], [role="radio"], [role="switch"], [role="link"], [role="slider"], input, textarea';
  return [
    ...findVisible('[dir="auto"]:not(input, textarea)')
      .filter(isOverflowing)
      .map((element) => `Overflowing text: ${element.textContent}`),
    ...findVisible(controls)
      .filter((element) => !element.ariaLabel && !element.textContent.trim())
      .map((element) => `Unlabelled control: ${element.outerHTML.slice(0, 120)}`),
    ...findVisible(controls)
      .filter(isTooSmall)
      .map(
        (element) =>
          `Target under 48 points (${element.offsetWidth}x${element.offsetHeight}): ${element.ariaLabel ?? element.textContent}`,
      ),
    ...findVisible('[tabindex="0"]:not([role], input, textarea, button)').map(
      (element) => `Control without a role: ${element.textContent}`,
    ),
  ];
}
