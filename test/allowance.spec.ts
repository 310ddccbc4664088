import { allowanceUsed, expect, test } from './support/routines';

const NO_VIDEO = 'No video available right now – try later';

async function openUnlockSheet({ app, page, routines }, ad, id = 'morning-wake-up') {
  await routines.launch({ ad, tables: allowanceUsed });
  await routines.preview(id);
  await app.button('Start').click();
  await expect(app.button('Come back tomorrow')).toBeInViewport({ ratio: 1 });
  return page.getByRole('dialog');
}

test('5. Daily free routine', async ({ app, page, routines }) => {
  await routines.launch();
  await routines.preview('neck');
  await app.button('Start').click();
  await routines.expectPlaying();
  await app.button('Close').click();
  await app.button('Leave routine').click();

  await routines.preview('hips');
  await app.expectAccessible();
  await app.button('Start').click();
  await expect(app.button('Watch ad to unlock')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('Premium coming soon');
  await app.expectAccessible();
  await app.button('Come back tomorrow').click();
  await expect(routines.heading('Hips')).toBeVisible();
  expect(await app.storedTable('dailyAllowance')).toEqual(allowanceUsed.dailyAllowance);
});

test('6. Ad unlock', async ({ app, page, routines }) => {
  await openUnlockSheet({ app, page, routines }, 'reward', 'hips');
  await app.button('Watch ad to unlock').click();
  await expect(page.getByRole('main', { name: 'Hips' })).toBeVisible();
  await routines.expectPlaying();
  await expect(page.getByText('Placeholder banner')).toBeHidden();

  await page.reload();
  await routines.pass(8 * 3600);
  await routines.preview('hips');
  await app.button('Start').click();
  await expect(routines.timer).toBeVisible();
});

test('7. Ad unavailable', async ({ app, page, routines }) => {
  const sheet = await openUnlockSheet({ app, page, routines }, 'reward');
  await app.goOffline();
  await app.button('Watch ad to unlock').click();
  await expect(sheet).toContainText(NO_VIDEO);
  await app.button('Come back tomorrow').click();
  await app.button('Start').click();
  await expect(sheet).toBeVisible();
  expect(await app.storedTable('dailyAllowance')).toEqual(allowanceUsed.dailyAllowance);
});

test('12. Midnight rollover', async ({ app, routines }) => {
  await routines.launch({ time: '23:59', tables: allowanceUsed });
  await app.openTab('Stretch');
  await expect(app.card('Morning wake-up')).toHaveAccessibleName(/, locked/);
  await routines.pass(60);
  await expect(app.card('Morning wake-up')).not.toHaveAccessibleName(/locked/);
  await app.card('Morning wake-up').click();
  await app.button('Start').click();
  await routines.expectPlaying();
  expect(await app.storedTable('dailyAllowance')).toMatchObject({
    date: '2026-06-11',
    freeUsedRoutineId: 'morning-wake-up',
  });
});

test('Scenarios 15 and 16: two taps play one ad; closed early it grants nothing, and after 30 s in the background it unlocks', async ({
  app,
  page,
  routines,
}) => {
  const sheet = await openUnlockSheet({ app, page, routines }, 'long');
  await app.button('Watch ad to unlock').evaluate((button) => [button.click(), button.click()]);
  await app.button('Close ad').click();
  // A second ad would give its reward in this time.
  await routines.pass(31);
  await expect(sheet).toContainText('still locked');
  expect(await app.storedTable('dailyAllowance')).toEqual(allowanceUsed.dailyAllowance);

  await app.button('Watch ad to unlock').click();
  await expect(app.button('Close ad')).toBeVisible();
  await app.setInBackground(true);
  await routines.pass(30);
  await expect(routines.dialog).toContainText('Ready to resume?');
  await app.setInBackground(false);
  await app.button('Resume').click();
  await routines.expectPlaying();
});

test('Scenario 16: an ad that never loads gives the no-video message at 8 s', async ({ app, page, routines }) => {
  const sheet = await openUnlockSheet({ app, page, routines }, 'hang');
  await routines.stopClock();
  await app.button('Watch ad to unlock').click();
  await routines.pass(7.5);
  await expect(app.button('Watch ad to unlock')).toHaveAttribute('aria-busy', 'true');
  await routines.pass(0.5);
  await expect(sheet).toContainText(NO_VIDEO);
});
