const MOVE_COUNT = 12;

/** Drags one finger across `locator` at half its height. Both positions are fractions of its width. */
async function dragHorizontally(locator, {startFraction, endFraction}) {
  const page = locator.page();
  // A trial tap waits until the element is in view, stationary and not covered.
  await locator.tap({trial: true});
  const {x, y, width, height} = await locator.boundingBox();
  const client = await page.context().newCDPSession(page);

  function dispatchTouch(type, fractions) {
    const touchPoints = fractions.map(fraction => ({x: x + fraction * width, y: y + height / 2}));
    return client.send('Input.dispatchTouchEvent', {type, touchPoints});
  }

  await dispatchTouch('touchStart', [startFraction]);
  for (let moveNumber = 1; moveNumber <= MOVE_COUNT; moveNumber += 1) {
    await dispatchTouch('touchMove', [
      startFraction + ((endFraction - startFraction) * moveNumber) / MOVE_COUNT,
    ]);
  }
  await dispatchTouch('touchEnd', []);
  await client.detach();
}

module.exports = {dragHorizontally};
