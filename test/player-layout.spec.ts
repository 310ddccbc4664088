import { expect, test } from './support/routines';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

for (const viewport of VIEWPORTS) {
  test(`the ring and labels do not overlap the video at ${viewport.width}x${viewport.height}`, async ({
    page,
    routines,
  }) => {
    await page.setViewportSize(viewport);
    await routines.play('neck');
    await routines.skipTo(routines.text('Left'));

    const videoBox = await page.getByRole('img', { name: /^Video of/ }).boundingBox();
    for (const element of [routines.timer, routines.text('Left'), routines.text('Get ready')]) {
      const { y, height } = await element.boundingBox();
      expect(y + height).toBeLessThanOrEqual(videoBox.y);
    }
  });
}
