import { test as base, expect } from './support/fixtures';

// React logs the injected render error, so the check for console errors does not apply to this file.
const test = base.extend({ quietAndOffline: async ({ context: _context }, run) => run() });

const favourites = [{ routineId: 'desk', createdAt: '2026-01-05T09:00:00.000Z' }];

test.beforeEach(async ({ app, page }) => {
  await app.open({ tables: { favourites } });
  await app.button('Search').click();
  // Search normalises its query during render, so this exception reaches the error boundary.
  await page.evaluate(() => {
    const { normalize } = String.prototype;
    Object.assign(String.prototype, {
      normalize(form) {
        if (String(this) === 'throw') throw new Error('Injected render error');
        return normalize.call(this, form);
      },
    });
  });
  await page.getByRole('searchbox').fill('throw');
  await expect(app.screen).toContainText('Something went wrong');
});

test('the error screen has no axe violations', async ({ app }) => {
  await app.expectAccessible();
});

test('leaving the error screen keeps the favourites', async ({ app }) => {
  await app.button('Back to the start').click();
  await app.openTab('Favourites');
  await expect(app.card('Desk')).toBeVisible();
});
