export async function doubleTapElement(app, testId, gapMs) {
  await app.getElement(testId).click({ trial: true });
  const { x, y, width, height } = await app.getElement(testId).boundingBox();
  const { clock, mouse } = app.page;
  // A paused clock makes the gap exact on a busy machine.
  await clock.pauseAt(new Date('2027-01-13T13:00:00+01:00'));
  await mouse.click(x + width / 2, y + height / 2);
  await clock.runFor(gapMs);
  await mouse.click(x + width / 2, y + height / 2);
  await clock.runFor(1000);
  await clock.resume();
}
