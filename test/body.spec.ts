import masks from '../src/data/body-masks.generated.json';
import { catalogue } from '../src/data/catalogue';
import { pictureWidthIn, pointOn } from './support/body';
import { expect, test } from './support/fixtures';

const body = (page) => page.getByRole('slider', { name: 'Turn the body' });
const title = (page) => page.getByRole('heading', { level: 1 });
const angleOf = async (page) => Number(await body(page).getAttribute('aria-valuenow'));
const outlineAt = (angleDeg, muscleId) =>
  masks.frames[catalogue.bodyFrames[angleDeg / 10].maskAsset].outlines[muscleId];

/** The files of the loaded pictures that show in the figure's window. */
const picturesInView = (page) =>
  body(page).evaluate((stage) => {
    const { top, height } = stage.getBoundingClientRect();
    const middle = top + height / 2;
    return [...stage.querySelectorAll('img')]
      .filter((image) => image.naturalWidth > 0 && image.checkVisibility({ opacityProperty: true }))
      .filter((image) => image.getBoundingClientRect().top < middle && image.getBoundingClientRect().bottom > middle)
      .map((image) => image.src);
  });

/** Puts a real finger on the body. */
async function touch(page, point) {
  const session = await page.context().newCDPSession(page);
  const stage = await body(page).boundingBox();
  const finger = { x: stage.x + point.x, y: stage.y + point.y };
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [finger]);
  return {
    async turn(degrees, afterEachStep = async (_x) => {}) {
      for (let step = 0; step < 6; step++) {
        finger.x += (pictureWidthIn(stage) * degrees) / 180 / 6;
        await send('touchMove', [finger]);
        await afterEachStep(finger.x);
      }
    },
    lift: () => send('touchEnd', []),
  };
}

async function drag(page, degrees, from = { x: 70, y: 300 }) {
  const finger = await touch(page, from);
  await finger.turn(degrees);
  // The finger rests before it lifts, so this is no flick.
  await page.waitForTimeout(400);
  await finger.lift();
}

test('Turning the body', async ({ app, page }) => {
  await app.open();
  await expect(page.getByRole('radio', { name: 'Front' })).toBeChecked();

  await drag(page, 180);
  await expect(body(page)).toHaveAttribute('aria-valuetext', 'Back view');
  await expect(page.getByRole('radio', { name: 'Back' })).toBeChecked();
  await expect.poll(() => picturesInView(page)).toEqual([expect.stringContaining('180__sharp')]);

  await body(page).tap({ position: pointOn('rear-shoulder', 180, await body(page).boundingBox()) });
  await expect(title(page)).toHaveText('Rear shoulder');

  await app.button('Back').click();
  await expect(body(page)).toHaveAttribute('aria-valuetext', 'Back view');
  await expect(body(page).locator('path')).toHaveAttribute('d', outlineAt(180, 'rear-shoulder'));
  await expect(app.button('Rear shoulder')).toHaveAttribute('aria-current', 'true');
  await app.expectAccessible();

  const finger = await touch(page, { x: 200, y: 300 });
  await finger.turn(-60);
  await expect.poll(() => picturesInView(page)).toEqual([expect.stringContaining('120__small')]);
  await expect(body(page).locator('path')).toHaveAttribute('d', outlineAt(120, 'rear-shoulder'));
});

test('a miss shows nothing, and a drag is never a tap', async ({ app, page }) => {
  await app.open();
  await body(page).tap({ position: { x: 12, y: 30 } });
  await drag(page, 20, pointOn('abs', 0, await body(page).boundingBox()));

  await expect.poll(() => angleOf(page)).toBe(20);
  await expect(body(page).locator('path')).toHaveCount(0);
  await expect(title(page)).toHaveText('Body');
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`a flick ${reducedMotion === 'reduce' ? 'stops with the finger under reduced motion' : 'spins on'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install({ time: '2026-03-02T10:00:00Z' });
    await app.open();
    await expect.poll(() => picturesInView(page)).toHaveLength(1);
    await page.clock.pauseAt('2026-03-02T10:05:00Z');

    const finger = await touch(page, { x: 20, y: 300 });
    await page.evaluate(() => addEventListener('pointermove', ({ clientX }) => (window.fingerX = clientX), true));
    // The clock moves on only once each move has arrived, so the flick's speed is the same on a busy machine.
    await finger.turn(90, async (x) => {
      await expect.poll(() => page.evaluate(() => window.fingerX ?? 0)).toBeCloseTo(x, 0);
      await page.clock.runFor(20);
    });
    await finger.lift();
    await page.clock.resume();

    if (reducedMotion === 'reduce') await expect.poll(() => angleOf(page)).toBe(90);
    else await expect.poll(() => angleOf(page)).toBeGreaterThan(120);
  });
}

test('the body never goes blank while its frames are still loading', async ({ app, page }) => {
  const waiting = [];
  await page.route(/body\/(?!000__sharp)/, (route) => waiting.push(route));
  await app.open();
  await expect.poll(() => picturesInView(page)).toEqual([expect.stringContaining('000__sharp')]);

  await drag(page, 90);
  await expect.poll(() => angleOf(page)).toBe(90);
  expect(await picturesInView(page)).toEqual([expect.stringContaining('000__sharp')]);

  await page.route(/body\//, (route) => route.continue());
  await Promise.all(waiting.map((route) => route.continue()));
  await expect.poll(() => picturesInView(page)).toEqual([expect.stringContaining('090__sharp')]);
});

test('the body turns and a muscle is chosen by roles, labels and keys alone', async ({ app, page }) => {
  await app.open();
  await body(page).press('ArrowLeft');
  await expect.poll(() => angleOf(page)).toBe(330);
  await app.button('Turn right').press('Enter');
  await expect(body(page)).toHaveAttribute('aria-valuetext', 'Front view');
  await page.getByRole('radio', { name: 'Back' }).press('Space');
  await expect(body(page)).toHaveAttribute('aria-valuetext', 'Back view');

  const muscles = page.getByRole('group', { name: 'Muscles' }).getByRole('button');
  await expect(muscles).toHaveText(catalogue.muscles.map(({ name }) => name));
  await app.button('Quads').press('Enter');
  await expect(title(page)).toHaveText('Quads');

  await app.button('Back').press('Enter');
  await expect.poll(() => angleOf(page)).toBe(masks.bestAngleDeg.quads);
});
