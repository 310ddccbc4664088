import { catalogue } from '../src/data/catalogue';
import { expect, test } from './support/fixtures';

const [used, locked] = catalogue.routines;

async function dragTitleDown(page) {
  const title = page.getByRole('dialog').getByRole('heading').first();
  await title.hover();
  const { x, y } = await title.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 200, { steps: 10 });
  await page.mouse.up();
}

const WAYS_OUT = {
  'a drag down': dragTitleDown,
  'a tap outside': (page) => page.touchscreen.tap(200, 100),
  Escape: (page) => page.keyboard.press('Escape'),
};

for (const [way, close] of Object.entries(WAYS_OUT)) {
  test(`a sheet closes with ${way}`, async ({ page, app }) => {
    await page.clock.setSystemTime('2026-06-01T12:00:00+01:00');
    await app.open({
      tables: { dailyAllowance: { date: '2026-06-01', freeUsedRoutineId: used.id, adUnlockedRoutineIds: [] } },
    });
    await app.openTab('Stretch');
    await app.card(locked.title).click();
    await app.button('Start').click();
    await expect(page.getByRole('dialog')).toBeVisible();

    await close(page);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(app.button('Start')).toBeFocused();
  });
}
