import { expect, test } from './support/fixtures';

test('Search leads to muscles and routines, and keeps its text on return', async ({ app, page }) => {
  await app.open();
  await app.openTab('Yoga');
  await app.button('Search').click();
  const field = page.getByRole('searchbox', { name: 'Search' });
  await expect(field).toBeFocused();

  await page.keyboard.type('pecs');
  await expect(app.card('Chest, Pecs')).toBeVisible();
  await app.expectAccessible();
  await app.card('Chest, Pecs').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Chest');
  await app.button('Back').click();
  await expect(field).toHaveValue('pecs');

  await app.button('Clear search').click();
  await expect(page.getByRole('heading', { name: 'Good places to start' })).toBeVisible();
  await field.fill('xylophone');
  await app.button('Sun salutation').click();
  await page
    .getByRole('button', { name: /Yoga flow$/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: /^Start/ })).toBeVisible();
});

test('a pasted page gets the empty state, and the next search works', async ({ app, page }) => {
  await app.open();
  await app.openTab('Stretch');
  await app.button('Search').click();
  await page.getByRole('searchbox').fill('<b>Dear diary</b>, nothing (much) happened today. '.repeat(200));
  await expect(page.getByText('Nothing found')).toBeVisible();
  await app.expectAccessible();

  await page.getByRole('searchbox').fill('pullup');
  await expect(app.card('Pull-up')).toBeVisible();
});
