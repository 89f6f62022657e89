// Functions for `page.evaluate`. They run in the page, so they can refer to nothing outside their own bodies.

/** Resolves once the fonts are loaded and the document has not changed for `idleDurationMs`. */
async function waitUntilIdle(idleDurationMs) {
  await new Promise(resolve => {
    let timeoutId = setTimeout(stopWaiting, idleDurationMs);
    const observer = new MutationObserver(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(stopWaiting, idleDurationMs);
    });

    function stopWaiting() {
      observer.disconnect();
      resolve();
    }

    observer.observe(document.body, {attributes: true, childList: true, subtree: true});
  });
  await document.fonts.ready;
}

/** Scrolls the view at the centre of the window down by its height. Returns false if it was at its end. */
function scrollToNextPage() {
  const MIN_SCROLL_DISTANCE = 16;
  const elements = document.elementsFromPoint(window.innerWidth / 2, window.innerHeight / 2);
  const [topElement] = elements;
  const scrollView = elements
    .filter(element => element.contains(topElement) && getComputedStyle(element).overflowY === 'auto')
    .find(element => element.scrollHeight - element.clientHeight - element.scrollTop > MIN_SCROLL_DISTANCE);
  if (!scrollView) {
    return false;
  }
  scrollView.scrollTop += scrollView.clientHeight;
  return true;
}

module.exports = {scrollToNextPage, waitUntilIdle};
