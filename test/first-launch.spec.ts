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
