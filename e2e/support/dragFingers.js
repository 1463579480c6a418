const STEP_COUNT = 10;

/** Moves one finger along each of `paths` (`{ from: { x, y }, to: { x, y } }`) at the same time. */
export async function dragFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoints = (fraction) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await dispatchTouch('touchStart', getPoints(0));
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', getPoints(step / STEP_COUNT));
  }
  await dispatchTouch('touchEnd', []);
}
