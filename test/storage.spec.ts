import { catalogue, CONTENT_VERSION } from '../src/data/catalogue';
import { routine } from './support/content';
import { expect, test } from './support/fixtures';

const createdAt = '2026-01-05T09:00:00.000Z';

test('Scenario 9: a content update that reorders one routine and drops another keeps times and hearts', async ({
  page,
  app,
}) => {
  const neck = routine('neck');
  const stretch = catalogue.stretches.find(({ id }) => id === 'neck-side-stretch');
  const formerIndex = neck.items.findIndex(({ refId }) => refId !== stretch.id);
  const favourites = ['dropped', 'neck'].map((routineId) => ({ routineId, createdAt }));
  await app.open({
    tables: {
      favourites,
      customTimes: ['dropped', 'neck'].map((routineId) => ({
        routineId,
        itemIndex: formerIndex,
        refId: stretch.id,
        seconds: 45,
      })),
      recentRuns: [{ id: 'run', routineId: 'dropped', finishedAt: createdAt, completed: true }],
    },
  });
  await expect.poll(() => app.storedTable('appPrefs')).toMatchObject({ contentVersion: CONTENT_VERSION });

  await app.openTab('Favourites');
  await app.card(neck.title).click();
  await expect(page.getByRole('listitem').filter({ hasText: stretch.name })).toContainText('45');
  expect(await app.storedTable('favourites')).toEqual(favourites);
});

test('a failed write tells the user, and is saved once storage works again', async ({ page, app }) => {
  const [{ id, title }] = catalogue.routines;
  await app.open();
  await app.openTab('Stretch');
  const restoreStorage = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
    return () => Object.assign(Storage.prototype, { setItem }) && null;
  });
  await app.button(`Save ${title} to Favourites`).click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');

  await restoreStorage.evaluate((restore) => restore());
  await app.setInBackground(true);
  await expect.poll(() => app.storedTable('favourites')).toMatchObject([{ routineId: id }]);
});
