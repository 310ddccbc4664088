import { routine } from './support/content';
import { expect, test } from './support/fixtures';

const desk = routine('desk').title;

test('10. Favourites', async ({ page, app }) => {
  const hint = page.getByText('Tap ♥ on any routine to save it here');
  await app.open();
  await app.openTab('Favourites');
  await expect(hint).toBeVisible();
  await app.expectAccessible();

  await app.button('Browse routines').click();
  await app.scrollTo(app.card(desk));
  await app.button(`Save ${desk} to Favourites`).click();
  await app.openTab('Favourites');
  await expect(app.card(desk)).toBeVisible();
  await expect(hint).toHaveCount(0);

  await app.button(`Remove ${desk} from Favourites`).click();
  await expect(app.card(desk)).toHaveCount(0);
  await expect(hint).toBeVisible();
});

test('Recent shows each routine once, newest first, and opens it within the tab', async ({ page, app }) => {
  const recentRuns = ['desk', 'neck', 'desk'].map((routineId, index) => ({
    id: `run-${index}`,
    routineId,
    finishedAt: `2026-01-0${index + 1}T08:00:00.000Z`,
    completed: true,
  }));
  await app.open({ tables: { recentRuns } });
  await app.openTab('Favourites');
  const rows = page.getByRole('group', { name: 'Recent' }).getByRole('button', { name: /Finished/ });
  await expect(rows).toHaveText([new RegExp(`^${desk}`), new RegExp(`^${routine('neck').title}`)]);
  await app.expectAccessible();

  await rows.first().click();
  await expect(page.getByRole('heading', { name: desk })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Favourites', selected: true })).toBeVisible();
});
