import { expect, test } from './support/fixtures';

test('1. Notice before content', async ({ page, app }) => {
  const notice = page.getByText('general fitness information, not medical advice');
  const bodyTab = page.getByRole('tab', { name: 'Body', selected: true });

  await page.goto('/');
  await expect(notice).toBeVisible();
  await expect(page.getByText('See a doctor first')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await app.expectAccessible();

  await app.button('I understand').click();
  await expect(bodyTab).toBeVisible();

  await page.reload();
  await expect(bodyTab).toBeVisible();
  await expect(notice).toHaveCount(0);
});

test('the body that loads behind the notice cannot be seen or focused', async ({ page, app }) => {
  await page.goto('/');
  const bodyImage = page.locator('[role=slider] img').first();
  await expect(bodyImage).toBeAttached();

  await expect(bodyImage).toBeHidden();
  await app.button('I understand').press('Shift+Tab');
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator('[role=tab]:focus')).toHaveCount(0);
  await app.expectAccessible();
});
