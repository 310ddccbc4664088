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

  await app.setInBackground(true);
  await routines.pass(600);
  await app.setInBackground(false);
  await expect(routines.dialog).toContainText('Ready to resume?');
  await page.clock.resume();
  await app.expectAccessible();
  await routines.stopClock();
  await app.button('Resume').click();
  await expectRightAt(17);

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

test('Scenario 14: with 200% text on a small phone, the name wraps and the timer and controls stay in view', async ({
  app,
  page,
  routines,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await routines.play('neck');
  await routines.skipTo(routines.heading(SIDED));
  // A browser has no text size of its own to raise, so the words that a phone would enlarge are doubled here.
  await app.screen.locator('[tabindex="0"]:has(h1)').evaluate((caption) => (caption.firstChild.style.zoom = 2));

  expect(await routines.heading(SIDED).evaluate((name) => name.scrollWidth <= name.clientWidth)).toBe(true);
  await expect(routines.timer).toBeInViewport({ ratio: 1 });
  for (const name of ['Close', 'Back', 'Pause', 'Skip', `Less time for ${SIDED}`, `More time for ${SIDED}`]) {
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

/** The video's playback time at the moment that some words next come on screen. */
const videoTimeAt = (page, words) =>
  page.evaluate(
    (wanted) =>
      new Promise((resolve) => {
        const player = document.querySelector('[role=timer]').closest('[role=main]');
        new MutationObserver(() => {
          if (player.textContent.includes(wanted)) resolve(player.querySelector('video').currentTime);
        }).observe(player, { subtree: true, childList: true, characterData: true });
      }),
    words,
  );

test('a continuous flow is one video, with cues within 0.25 s of their markers and no time controls', async ({
  app,
  page,
  routines,
}) => {
  const timeControls = page.getByRole('button', { name: /time for/ });
  await routines.launch();
  await routines.preview('sun-salutation');
  await expect(timeControls).toHaveCount(0);
  await app.button('Start').click();
  await expect(page.locator('video')).toHaveCount(1);
  if (await routines.dialog.isVisible()) await app.button('Continue').click();
  await expect(timeControls).toHaveCount(0);

  // At this speed a cue that followed the clock would be late.
  const cued = videoTimeAt(page, '2 of');
  await routines.pass(4);
  await routines.expectPlaying();
  await page.locator('video').evaluate((video) => (video.playbackRate = 1.25));
  const cuedAtSec = await cued;

  await app.button('Pause').click();
  while (!(await app.screen.getByText(/^1 of/).isVisible())) await app.button('Back').click();
  await app.button('Skip').click();
  const markerSec = await page.locator('video').evaluate((video) => video.currentTime);
  expect(markerSec).toBeGreaterThan(1);
  expect(Math.abs(cuedAtSec - markerSec)).toBeLessThan(0.25);
});

test('the breathing picture is within 0.25 s of the pace prompt after a pause', async ({ app, page, routines }) => {
  await routines.launch();
  await routines.preview('deep-belly-breathing');
  await app.expectAccessible();
  await app.button('Start').click();
  await expect(routines.timer).toBeVisible();
  const prompted = videoTimeAt(page, 'Breathe out');
  await routines.pass(4);
  await expect(routines.text('Breathe in')).toBeVisible();
  await app.button('Pause').click();
  await app.expectAccessible();
  await app.button('Resume').click();
  expect(Math.abs((await prompted) - 4)).toBeLessThan(0.25);
});
