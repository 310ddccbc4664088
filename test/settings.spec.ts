import { expect, test } from './support/fixtures';

const customTimes = [{ routineId: 'neck', itemIndex: 1, refId: 'neck-side-stretch', seconds: 45 }];

test.beforeEach(async ({ app }) => {
  await app.open({ tables: { customTimes } });
  await app.openTab('Settings');
});

test('the choices of sound and time to change sides outlast a restart', async ({ page, app }) => {
  await page.getByRole('radio', { name: 'Chimes only' }).check();
  await page.getByRole('radio', { name: '5 seconds' }).check();
  await page.reload();
  await app.openTab('Settings');
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Chimes only', '5 seconds']);
});

test('custom times are reset only after a confirmation, which holds the focus', async ({ page, app }) => {
  const row = page.getByRole('button', { name: 'Reset custom times' });
  await row.click();
  await app.expectAccessible();
  for (let press = 0; press < 4; press++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('alertdialog').locator(':focus')).toHaveCount(1);
  }
  await app.button('Keep my times').click();
  await expect(row).toBeFocused();
  expect(await app.storedTable('customTimes')).toEqual(customTimes);

  await row.click();
  await app.button('Reset').click();
  await expect(row).toContainText('No times changed');
  expect(await app.storedTable('customTimes')).toEqual([]);
});

test('rating says so where there is no store', async ({ page, app }) => {
  await app.button('Rate Sinew').click();
  await expect(page.getByRole('alert')).toContainText('Rating is not available here');
});

test('Settings leads to the health notice, About data and the licences, all accessible', async ({ page, app }) => {
  await expect(app.screen).toContainText(/Premium\s*Coming soon/);
  await app.expectAccessible();

  await app.button('Health notice').click();
  await expect(app.screen).toContainText('not medical advice');
  await app.expectAccessible();

  await app.button('Back').click();
  await app.button('About data').click();
  await expect(app.screen).toContainText('There is no account');
  await app.expectAccessible();

  await page.getByRole('button', { name: 'Licences' }).click();
  await expect(app.screen).toContainText('The Inter Project Authors');
  await app.expectAccessible();

  await app.openTab('Settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
