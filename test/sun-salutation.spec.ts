import manifest from '../src/data/media-manifest.generated.json';
import { expect, test } from './support/routines';

const MARKER_TIMES_SEC = manifest.assets['flows/sun-salutation'].cues.map(({ atSec }) => atSec);
const TOLERANCE_SEC = 0.25;
const TIME_UPDATE_INTERVAL_SEC = 0.1;
/** Player treats a larger jump in playback time as drift, and seeks the video back. */
const MAX_PLAYBACK_STEP_SEC = 0.6;

const getVideoTime = (page) => page.locator('video').evaluate((video) => video.currentTime);

const expectCueIndex = (page, index) =>
  expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', String(index));

/** Advances the video to `targetSec` faster than the stopped clock, so a cue driven by the clock would be late. */
async function advanceVideoTo(page, targetSec) {
  let currentTime = await getVideoTime(page);
  while (currentTime < targetSec) {
    currentTime = Math.min(currentTime + MAX_PLAYBACK_STEP_SEC, targetSec);
    await page.locator('video').evaluate((video, timeSec) => (video.currentTime = timeSec), currentTime);
    await page.clock.runFor(TIME_UPDATE_INTERVAL_SEC * 1000);
  }
}

test.beforeEach(async ({ page, routines }) => {
  await routines.play('sun-salutation');
  await routines.pass(5);
  await routines.expectPlaying();
  await page.locator('video').evaluate((video) => {
    video.playbackRate = 0;
    video.currentTime = 0;
  });
});

test('every cue follows playback within 0.25 s of its marker', async ({ page }) => {
  test.slow();
  for (let index = 1; index < MARKER_TIMES_SEC.length; index++) {
    await advanceVideoTo(page, MARKER_TIMES_SEC[index] - TOLERANCE_SEC);
    await expectCueIndex(page, index - 1);
    await advanceVideoTo(page, MARKER_TIMES_SEC[index] + TOLERANCE_SEC - TIME_UPDATE_INTERVAL_SEC);
    await expectCueIndex(page, index);
  }
});

// Player can reset playbackRate, so these tests pause first to keep currentTime at the seek target.
test('Skip seeks the video to each next marker', async ({ app, page }) => {
  await app.button('Pause').click();
  for (const markerSec of MARKER_TIMES_SEC.slice(1)) {
    await app.button('Skip').click();
    await expect.poll(() => getVideoTime(page)).toBeCloseTo(markerSec, 1);
  }
});

test('Back within 3 s of a marker seeks the video to the previous marker', async ({ app, page }) => {
  await advanceVideoTo(page, MARKER_TIMES_SEC[2] + 1);
  await app.button('Pause').click();
  await app.button('Back').click();
  await expectCueIndex(page, 1);
  await expect.poll(() => getVideoTime(page)).toBeCloseTo(MARKER_TIMES_SEC[1], 1);
});

test('Back more than 3 s after a marker seeks the video to that marker', async ({ app, page }) => {
  await advanceVideoTo(page, MARKER_TIMES_SEC[2] + 3.5);
  await app.button('Pause').click();
  await app.button('Back').click();
  await expectCueIndex(page, 2);
  await expect.poll(() => getVideoTime(page)).toBeCloseTo(MARKER_TIMES_SEC[2], 1);
});
