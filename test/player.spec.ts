import { catalogue } from '../src/data/catalogue';
import { routine } from './support/content';
import { expect, test } from './support/routines';

const SIDED = 'Neck side stretch';

function sidedAt(seconds) {
  const refId = 'neck-side-stretch';
  const itemIndex = routine('neck').items.findIndex((item) => item.refId === refId);
  return { tables: { customTimes: [{ routineId: 'neck', itemIndex, refId, seconds }] } };
}

test('8. Sided timing', async ({ routines }) => {
  await routines.play('neck', sidedAt(30));
  await routines.skipTo(routines.heading(SIDED));
  await routines.pass(5);

  for (const side of ['Left', 'Right']) {
    await expect(routines.timer).toHaveText('30');
    await expect(routines.text(side)).toBeVisible();
    await routines.expectPlaying({ mirrored: side === 'Right' });
    await routines.pass(29);
    await expect(routines.timer).toHaveText('1');
    await expect(routines.text(side)).toBeVisible();
    await routines.pass(1);
  }

  await expect(routines.text('Get ready')).toBeVisible();
  await expect(routines.heading(SIDED)).toBeHidden();
  await routines.expectPlaying({ mirrored: false });
});

test('9. Time controls', async ({ app, page, routines }) => {
  const row = page.getByRole('listitem').filter({ hasText: SIDED });
  await routines.launch(sidedAt(10));
  await routines.preview('neck');
  await app.button(`Less time for ${SIDED}`).click({ force: true });
  await expect(row).toContainText('10 s');
  await app.button(`More time for ${SIDED}`).dblclick();
  await expect(row).toContainText('20 s');

  await page.reload();
  await routines.preview('neck');
  await expect(row).toContainText('20 s');
  await row.getByText(SIDED).click();
  await expect(routines.heading(SIDED)).toBeVisible();
});

test('11. Safety note', async ({ app, page, routines }) => {
  await routines.play('inversions');
  await routines.skipTo(routines.dialog.filter({ hasText: 'Safety note: Headstand' }));
  await routines.pass(60);
  await expect(routines.dialog).toContainText('neck');
  expect(await routines.playingVideos()).toEqual([]);
  await page.clock.resume();
  await app.expectAccessible();

  await routines.stopClock();
  await app.button('Continue').click();
  await expect(routines.heading('Headstand')).toBeVisible();
  await expect(routines.timer).toHaveText('5');
  await routines.expectPlaying();
  await app.button('Skip').click();
  await app.button('Back').click();
  await expect(routines.heading('Headstand')).toBeVisible();
  await expect(routines.dialog).toBeHidden();
});

test('Scenarios 2, 6 and 7: leaving the app, closing and resizing keep the item, side and second', async ({
  app,
  page,
  routines,
}) => {
  async function expectRightAt(seconds) {
    await expect(routines.heading(SIDED)).toBeVisible();
    await expect(routines.text('Right')).toBeVisible();
    await expect(routines.timer).toHaveText(`${seconds}`);
  }
  await routines.play('neck', sidedAt(30));
  await routines.skipTo(routines.heading(SIDED));
  await routines.pass(5 + 30 + 13);
  await routines.expectPlaying();

  await app.setInBackground(true);
  await routines.pass(600);
  await app.setInBackground(false);
  await expect(routines.dialog).toContainText('Ready to resume?');
  await page.clock.resume();
  await app.expectAccessible();
  await routines.stopClock();
  await app.button('Resume').click();
  await expectRightAt(17);
  await routines.expectPlaying();

  await app.button('Close').click();
  await page.clock.resume();
  await app.expectAccessible();
  await routines.stopClock();
  await app.button('Continue').click();
  await expectRightAt(17);

  await routines.pass(5);
  await page.setViewportSize({ width: 320, height: 568 });
  await expectRightAt(12);
  await routines.expectPlaying({ mirrored: true });
});

test('Scenarios 13 and 15: two taps on Start make one run, which is finished by roles and labels', async ({
  app,
  page,
  routines,
}) => {
  await routines.launch({ time: '23:57' });
  await routines.preview('neck');
  const total = await app.screen.getByText(/^\d+:\d\d$/).innerText();
  await routines.stopClock();
  await app.button('Start').evaluate((button) => [button.click(), button.click()]);
  await expect(routines.timer).toHaveAccessibleName('5 seconds left');
  await expect(page.locator('[role=timer]')).toHaveCount(1);

  while (!(await routines.text('Right').isVisible())) await routines.pass(10);
  await expect(app.screen.locator('[aria-live]').getByText('Right', { exact: true })).toBeVisible();
  await expect(page.locator('[aria-live] [role=timer], [aria-live][role=timer]')).toHaveCount(0);

  await routines.pass(900);
  await expect(routines.heading('Done')).toBeVisible();
  await expect(routines.text(total)).toBeVisible();
  await page.clock.resume();
  await app.expectAccessible();
  await app.button('Save Neck to Favourites').click();
  await app.button('Back to library').click();
  await expect(routines.heading('Stretch')).toBeVisible();
  expect(await app.storedTable('recentRuns')).toMatchObject([{ routineId: 'neck', completed: true }]);
  expect(await app.storedTable('favourites')).toMatchObject([{ routineId: 'neck' }]);
});

test('Scenario 17: killed after one finished item, the run is in Recent and still unlocked', async ({
  app,
  page,
  routines,
}) => {
  await routines.play('neck');
  while (!(await app.screen.getByText(/^2 of/).isVisible())) await routines.pass(10);
  await page.clock.resume();
  await page.reload();
  await app.openTab('Favourites');
  await app.card('Neck').click();
  await expect(routines.text('Unlocked until midnight')).toBeVisible();

  await app.button('Start').click();
  await expect(routines.timer).toBeVisible();
  await routines.pass(900);
  await app.button('Back to library').click();
  await expect(routines.heading('Stretch')).toBeVisible();
  await app.openTab('Favourites');
  await expect(routines.heading('Favourites')).toBeVisible();
});

test('Scenario 11: a video that is slow, or fails, leaves its poster, and the timer runs', async ({
  app,
  page,
  routines,
}) => {
  const waiting = [];
  await page.route('**/*.mp4', (route) => waiting.push(route));
  await routines.play('neck');
  const poster = page
    .getByRole('img', { name: /^Video of/ })
    .locator('img')
    .first();
  await expect.poll(() => poster.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await routines.pass(2);
  await expect(routines.timer).toHaveText('3');

  await Promise.all(waiting.map((route) => route.fulfill({ contentType: 'video/mp4', body: 'damaged' })));
  await expect(page.locator('video')).toHaveCount(0);
  await expect(poster).toBeVisible();
  await routines.pass(900);
  await expect(app.button('Back to library')).toBeVisible();
});

test('Scenario 14: with 200% text on a small phone, the longest name wraps and the timer and controls stay in view', async ({
  app,
  page,
  routines,
}) => {
  const names = Object.fromEntries(
    [...catalogue.stretches, ...catalogue.poses].map((each) => [each.id, each.name ?? each.englishName]),
  );
  const [longest] = catalogue.routines
    .filter(({ kind, continuous }) => kind !== 'breathing' && !continuous)
    .flatMap(({ id, items }) => items.map(({ refId }) => ({ routineId: id, name: names[refId] })))
    .sort((a, b) => b.name.length - a.name.length);
  await page.setViewportSize({ width: 320, height: 568 });
  await routines.play(longest.routineId);
  await routines.skipTo(page.locator('h1', { hasText: longest.name }));
  if (await routines.dialog.isVisible()) await app.button('Continue').click();
  // A browser has no text size of its own to raise, so the words that a phone would enlarge are doubled here.
  await app.screen.locator('[tabindex="0"]:has(h1)').evaluate((caption) => (caption.firstChild.style.zoom = 2));

  expect(await routines.heading(longest.name).evaluate((name) => name.scrollWidth <= name.clientWidth)).toBe(true);
  await expect(routines.timer).toBeInViewport({ ratio: 1 });
  for (const name of [
    'Close',
    'Back',
    'Pause',
    'Skip',
    `Less time for ${longest.name}`,
    `More time for ${longest.name}`,
  ]) {
    await expect(app.button(name)).toBeInViewport({ ratio: 1 });
  }
});

test('the keyboard drives Player, and a change of time is saved', async ({ app, page, routines }) => {
  await routines.play('neck', sidedAt(30));
  while (!(await routines.heading(SIDED).isVisible())) await page.keyboard.press('ArrowRight');
  await routines.pass(15);
  for (const key of ['+', '+', '-']) await page.keyboard.press(key);
  await expect(routines.timer).toHaveText('25');
  await page.keyboard.press('ArrowLeft');
  await expect(routines.timer).toHaveText('35');
  await page.keyboard.press('m');
  await expect(app.button('Unmute')).toBeVisible();
  await routines.expectPlaying();
  await page.keyboard.press('Space');
  await expect(routines.text('Paused')).toBeVisible();
  await page.clock.resume();
  await app.expectAccessible();
  await page.keyboard.press('Escape');
  await expect(routines.dialog).toContainText('Leave this routine?');
  await page.keyboard.press('Escape');
  await expect(app.button('Pause')).toBeVisible();
  expect(await app.storedTable('customTimes')).toMatchObject([{ seconds: 35 }]);
});

/**
 * Moves the video on by hand, a fifth faster than the stopped clock, and gives its time when `target` shows. A prompt
 * that followed the clock would be late.
 */
async function windUntil(page, target, fromSec = 0) {
  for (let timeSec = fromSec; ; timeSec += 0.12) {
    await page
      .locator('video')
      .evaluate((video, currentTime) => void Object.assign(video, { playbackRate: 0, currentTime }), timeSec);
    await page.clock.runFor(100);
    if (await target.isVisible()) return timeSec;
  }
}

test('a continuous flow is one video, with cues within 0.25 s of their markers and no time controls', async ({
  app,
  page,
  routines,
}) => {
  const place = (number) => app.screen.getByText(new RegExp(`^${number} of`));
  await routines.play('sun-salutation');
  if (await routines.dialog.isVisible()) await app.button('Continue').click();
  // This also counts the preview, which lies hidden below Player.
  await expect(page.locator('[aria-label*="time for"]')).toHaveCount(0);
  await routines.pass(5);
  await routines.expectPlaying();
  const cuedAtSec = await windUntil(page, place(2));

  await app.button('Pause').click();
  await app.button('Back').click();
  await expect(page.locator('video')).toHaveJSProperty('currentTime', 0);
  await app.button('Skip').click();
  await expect(place(2)).toBeVisible();
  const markerSec = await page.locator('video').evaluate((video) => video.currentTime);
  expect(markerSec).toBeGreaterThan(1);
  expect(Math.abs(cuedAtSec - markerSec)).toBeLessThan(0.25);
});

test('the breathing picture is within 0.25 s of the pace prompt after a pause', async ({ app, page, routines }) => {
  const { phases } = catalogue.breathing.find(({ id }) => id === 'deep-belly-breathing');
  await routines.play('deep-belly-breathing');
  await routines.pass(5);
  await routines.expectPlaying();
  const secondsLeft = Number(await routines.timer.innerText());
  const pausedAtSec = await windUntil(page, routines.timer.getByText(`${secondsLeft - 1}`));

  await app.button('Pause').click();
  await expect.poll(routines.playingVideos).toEqual([]);
  await page.clock.resume();
  await app.expectAccessible();
  await routines.stopClock();
  await app.button('Resume').click();
  await routines.expectPlaying();

  const promptedAtSec = await windUntil(page, routines.text(phases[1].label), pausedAtSec);
  expect(Math.abs(promptedAtSec - phases[0].seconds)).toBeLessThan(0.25);
});
