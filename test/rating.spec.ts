import { expect, test } from './support/routines';

test('the rating dialog after the third completed run has no axe violations', async ({ app, page, routines }) => {
  await routines.play('neck', { tables: { appPrefs: { runsSinceRatePrompt: 2 } } });
  await routines.pass(900);
  await page.clock.resume();
  await expect(routines.dialog).toContainText('Rate Sinew?');
  await app.expectAccessible();
});
