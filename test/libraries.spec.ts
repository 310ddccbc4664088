import { catalogue } from '../src/data/catalogue';
import { expect, test } from './support/fixtures';

const segment = (page, name) => page.getByRole('radio', { name, exact: true });

for (const [tab, segments] of Object.entries({
  Stretch: ['Routines', 'All stretches'],
  Yoga: ['Flows', 'Poses', 'Breathing'],
})) {
  test(`each part of the ${tab} library is accessible and has a banner`, async ({ page, app }) => {
    await app.open();
    await app.openTab(tab);
    for (const name of segments) {
      await segment(page, name).press('Space');
      await expect(segment(page, name)).toBeChecked();
      await expect(page.getByText('Placeholder banner')).toBeVisible();
      await app.expectAccessible();
    }
  });
}

test('no banner is drawn outside the libraries', async ({ page, app }) => {
  const banner = page.getByText('Placeholder banner');
  await app.open();
  await app.openTab('Stretch');
  await expect(banner).toBeVisible();
  await app.card(catalogue.routines[0].title).click();
  await expect(banner).toHaveCount(0);
  for (const tab of ['Body', 'Favourites', 'Settings']) {
    await app.openTab(tab);
    await expect(banner).toHaveCount(0);
  }
});

test('cards show padlocks once the free routine is used', async ({ page, app }) => {
  const [used, other] = catalogue.routines;
  await page.clock.setSystemTime('2026-06-01T12:00:00+01:00');
  await app.open({
    tables: { dailyAllowance: { date: '2026-06-01', freeUsedRoutineId: used.id, adUnlockedRoutineIds: [] } },
  });
  await app.openTab('Stretch');
  await expect(app.card(used.title)).toContainText('Open today');
  await expect(app.card(other.title)).toContainText('Locked');
  await expect(app.card(other.title)).toContainText(/\d+:\d\d\s*\d+ stretches/);
  await app.expectAccessible();
});

test('a library keeps its place on the way back from a routine', async ({ app }) => {
  const card = app.card(catalogue.routines[9].title);
  await app.open();
  await app.openTab('Stretch');
  await app.scrollTo(card);
  await card.click();
  await app.button('Back').click();
  await expect(card).toBeInViewport();
});

test('poses filter by level', async ({ page, app }) => {
  const rowsAt = (level) => app.screen.getByRole('button', { name: level });
  await app.open();
  await app.openTab('Yoga');
  await segment(page, 'Poses').click();
  await page.getByRole('checkbox', { name: 'Advanced' }).check();
  await expect(rowsAt('Advanced').first()).toBeVisible();
  await expect(rowsAt(/Beginner|Intermediate/)).toHaveCount(0);

  await page.getByRole('checkbox', { name: 'Advanced' }).uncheck();
  await expect(rowsAt('Beginner').first()).toBeVisible();
});
