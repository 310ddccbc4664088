import { routine } from './content';
import { test as base, expect } from './fixtures';

export const TODAY = '2026-06-10';

/** The tables of someone who has used today's free routine. */
export const allowanceUsed = { dailyAllowance: { date: TODAY, freeUsedRoutineId: 'neck', adUnlockedRoutineIds: [] } };

export const test = base.extend({
  routines: async ({ page, app }, run) => {
    const timer = page.getByRole('timer');
    const heading = (name) => page.getByRole('heading', { level: 1, name, exact: true });
    const playingVideos = () =>
      page.locator('video').evaluateAll((videos) =>
        videos
          .filter((video) => !video.paused && video.currentTime > 0 && video.readyState >= video.HAVE_FUTURE_DATA)
          .map((video) => ({
            timeSec: video.currentTime,
            mirrored: video.closest('[style*="scaleX(-1)"]') !== null,
          })),
      );

    const routines = {
      timer,
      heading,
      playingVideos,
      dialog: page.getByRole('alertdialog'),
      text: (words) => app.screen.getByText(words, { exact: true }),
      /** Opens the app on a clock that the test can move. Videos still play in real time. */
      async launch({ time = '09:00', ...options } = {}) {
        await page.clock.install({ time: `${TODAY}T${time}+01:00` });
        await app.open(options);
      },
      async preview(id) {
        const { kind, title } = routine(id);
        await app.openTab(kind === 'stretch' ? 'Stretch' : 'Yoga');
        if (kind === 'breathing') await page.getByRole('radio', { name: 'Breathing' }).click();
        await app.scrollTo(app.card(title));
        await app.card(title).click();
        await expect(heading(title)).toBeVisible();
      },
      /** From here on, time passes only by `pass`. */
      stopClock: async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000),
      pass: (seconds) => page.clock.fastForward(seconds * 1000),
      /** Starts a routine, with the clock stopped. */
      async play(id, options) {
        await routines.launch(options);
        await routines.preview(id);
        await routines.stopClock();
        await app.button('Start').click();
        await expect(page.locator('[role=timer]')).toBeAttached();
      },
      /** Skips until `target` shows, passing over any other item that has a safety note. */
      async skipTo(target) {
        while (!(await target.isVisible())) await app.button('Skip').click();
      },
      async expectPlaying(video = {}) {
        await expect.poll(playingVideos).toEqual([expect.objectContaining(video)]);
        expect(await page.locator('video').count()).toBeLessThanOrEqual(2);
      },
    };
    await run(routines);
  },
});

export { expect };
