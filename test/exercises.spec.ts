import { catalogue } from '../src/data/catalogue';
import { expect, test } from './support/fixtures';

const title = (page) => page.getByRole('heading', { level: 1 });
const rows = (page) => page.getByRole('button', { name: /, (Primary|Secondary)$/ });
const chip = (page, name) => page.getByRole('checkbox', { name });
const option = (page, name) => page.getByRole('radio', { name, exact: true });
const clip = (page) => page.getByRole('img', { name: /^Video of/ });

/** From the top down: the list recycles its rows, so their order in the page is not the order on screen. */
const rowLabels = (page) =>
  rows(page).evaluateAll((all) =>
    all.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top).map((row) => row.ariaLabel),
  );

const videos = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('video')].map(
      ({ src, paused, loop, ended, playbackRate, currentTime, parentElement }) => ({
        ...{ src, paused, loop, ended, playbackRate },
        moving: !paused && currentTime > 0.1,
        mirrored: new DOMMatrix(getComputedStyle(parentElement).transform).a < 0,
      }),
    ),
  );
const movingVideos = async (page) => (await videos(page)).filter(({ moving }) => moving);

const exercisesWorking = (muscleId) =>
  catalogue.exercises.filter(({ id }) =>
    catalogue.exerciseMuscles.some((link) => link.exerciseId === id && link.muscleId === muscleId),
  );
const benchPress = catalogue.exercises.find(({ id }) => id === 'bench-press');

async function openBenchPress(app) {
  await app.button('Middle chest').click();
  await app.card(benchPress.name).click();
}

async function openBySearch(app, page, name, kind) {
  await app.open();
  await app.button('Search').click();
  await page.getByRole('searchbox').fill(name);
  await app.card(`${name}, ${kind}`).click();
}

test('Equipment filter', async ({ app, page }) => {
  const all = exercisesWorking('upper-chest');
  const withDumbbells = all.filter(({ equipment }) => equipment === 'dumbbell');
  await app.open();
  await app.button('Upper chest').click();
  await expect(app.screen.getByText(`${all.length} exercises`)).toBeVisible();
  await expect(rows(page).nth(5)).toBeVisible();
  const firstRows = (await rowLabels(page)).slice(0, 6);

  await chip(page, 'Dumbbell').click();
  await expect(rows(page)).toHaveText(withDumbbells.map(() => /(Primary|Secondary)Dumbbell/));
  await app.expectAccessible();

  await app.button('Clear filter').click();
  await expect(app.screen.getByText(`${all.length} exercises`)).toBeVisible();
  await expect.poll(async () => (await rowLabels(page)).slice(0, 6)).toEqual(firstRows);
});

test('Free exercises', async ({ app, page }) => {
  const date = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/London' });
  const dailyAllowance = { date, freeUsedRoutineId: catalogue.routines[0].id, adUnlockedRoutineIds: [] };
  await app.open({ tables: { dailyAllowance } });
  await app.goOffline();

  await openBenchPress(app);
  await expect(title(page)).toHaveText(benchPress.name);
  await expect.poll(() => videos(page)).toMatchObject([{ moving: true, loop: true }]);
  await expect(page.getByText(/Placeholder|unlock|Locked/)).toHaveCount(0);
  await expect(app.screen.getByRole('listitem')).toContainText(benchPress.steps);
  await app.expectAccessible();
});

test('equipment with no exercise says so and offers to clear the filter', async ({ app, page }) => {
  const lacksBarbell = ({ id }) =>
    exercisesWorking(id).length > 0 && exercisesWorking(id).every(({ equipment }) => equipment !== 'barbell');
  await app.open();
  await app.button(catalogue.muscles.find(lacksBarbell).name).click();
  await chip(page, 'Barbell').click();
  await expect(page.getByText('No exercises for this equipment')).toBeVisible();

  await app.button('Clear filter').click();
  await expect(chip(page, 'Barbell')).not.toBeChecked();
  await expect(rows(page).first()).toBeVisible();
});

test("a part's list leads to its siblings, the whole muscle, its stretches and its poses", async ({ app, page }) => {
  await app.open();
  await app.button('Front shoulder').click();
  await option(page, 'Rear shoulder').click();
  await expect(title(page)).toHaveText('Rear shoulder');
  await option(page, 'All shoulders').click();
  await expect(title(page)).toHaveText('Shoulders');

  await option(page, 'Stretches').click();
  await rows(page).first().click();
  await expect(page.getByRole('heading', { name: 'Tips' })).toBeVisible();
  await app.button('Back').click();
  await option(page, 'Poses').click();
  await rows(page).first().click();
  await expect(page.getByRole('heading', { name: 'Easier option' })).toBeVisible();
});

test('an exercise changes angle, slows, pauses and leads on to its muscles', async ({ app, page }) => {
  await app.open();
  await openBenchPress(app);
  await expect.poll(() => movingVideos(page)).toHaveLength(1);
  const [{ src }] = await videos(page);

  await option(page, 'Form').click();
  await page.getByRole('switch', { name: 'Half speed' }).click();
  await expect
    .poll(() => videos(page))
    .toMatchObject([{ src: expect.not.stringContaining(src), moving: true, playbackRate: 0.5 }]);
  await app.button('Pause').click();
  await expect.poll(() => videos(page)).toMatchObject([{ paused: true }]);

  for (const text of [benchPress.breathing, ...benchPress.alsoNeeds, ...benchPress.mistakes.flatMap(Object.values)]) {
    await expect(app.screen).toContainText(text, { ignoreCase: true });
  }
  await page.getByRole('group', { name: 'Secondary muscles' }).getByRole('button', { name: 'Triceps' }).click();
  await expect(title(page)).toHaveText('Triceps');
  await expect.poll(() => videos(page)).toEqual([]);
});

test('a slow or broken video leaves its poster and the steps', async ({ app, page }) => {
  const waiting = [];
  await page.route('**/*.mp4', (route) => waiting.push(route));
  await app.open();
  await openBenchPress(app);
  const poster = clip(page).locator('img');
  await expect.poll(() => poster.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await expect.poll(() => waiting.length).toBe(1);
  const whileLoading = await clip(page).screenshot();

  await waiting[0].fulfill({ contentType: 'video/mp4', body: 'not a video' });
  await expect.poll(() => videos(page)).toEqual([]);
  await expect(poster).toBeVisible();
  // With the video gone only the poster is left, so the same pixels show that nothing had covered it.
  expect((await clip(page).screenshot()).equals(whileLoading)).toBe(true);
  await expect(app.screen.getByRole('listitem')).toContainText(benchPress.steps);
});

test('a sided stretch plays its entry, then its hold, on either side', async ({ app, page }) => {
  const stretch = catalogue.stretches.find(({ sided, style }) => sided && style === 'held');
  await openBySearch(app, page, stretch.name, 'Stretch');
  await expect(app.screen).toContainText(stretch.sideNote.replaceAll('{side}', 'left'));
  await app.expectAccessible();
  await expect.poll(() => videos(page)).toMatchObject([{ moving: true, loop: true, mirrored: false }]);

  await option(page, 'Right').click();
  await expect.poll(() => movingVideos(page), { intervals: [100] }).toMatchObject([{ loop: false, mirrored: true }]);
  await expect(app.screen).toContainText(stretch.sideNote.replaceAll('{side}', 'right'));
  await expect(app.screen).toContainText(stretch.tips[0]);
});

test('a risky pose has both its names, a warning and a way out', async ({ app, page }) => {
  const pose = catalogue.poses.find(({ id }) => id === 'headstand');
  await openBySearch(app, page, pose.englishName, 'Yoga pose');
  await expect(page.getByRole('note')).toContainText(pose.safetyNote);
  await expect(app.screen).toContainText(pose.sanskritName);
  await expect(app.screen.getByRole('listitem')).toContainText([...pose.steps, ...pose.stepsOut]);
  await app.button('Replay').click();
  await expect.poll(() => movingVideos(page)).toMatchObject([{ loop: false }]);
  const [{ src }] = await movingVideos(page);

  await page.getByRole('switch', { name: 'Way out' }).click();
  await expect
    .poll(() => videos(page))
    .toMatchObject([{ src: expect.not.stringContaining(src), moving: true, loop: false }]);
  await app.button('Replay').click();
  await expect.poll(() => movingVideos(page)).toMatchObject([{ src }]);
  await app.button('Pause').click();
  await app.expectAccessible();
});

test('a list keeps its scroll position while another screen or tab covers it', async ({ app, page }) => {
  await app.open();
  await app.button('Shoulders').click();
  const row = app.card('Reverse pec deck');
  await app.scrollTo(row);
  await row.scrollIntoViewIfNeeded();
  const expectedBounds = await row.boundingBox();

  await row.click();
  await app.button('Back').click();
  await app.openTab('Yoga');
  await app.openTab('Body');

  expect(await row.boundingBox()).toEqual(expectedBounds);
});
