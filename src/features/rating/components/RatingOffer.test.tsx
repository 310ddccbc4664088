import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { OverlayHost } from '@/components/ui/overlay';
import { ToastHost } from '@/components/ui/toast';
import { updatePrefs } from '@/db/user-store';
import { ServicesContext } from '@/services/context';

import { RatingOffer } from './RatingOffer';

const DAY_MS = 24 * 60 * 60 * 1000;
let review;

async function completeRuns(count) {
  for (let run = 0; run < count; run++) {
    render(
      <ServicesContext value={{ review }}>
        <OverlayHost>
          <RatingOffer />
        </OverlayHost>
        <ToastHost />
      </ServicesContext>,
    );
    await act(() => jest.advanceTimersByTimeAsync(2000));
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  review = { showSheet: jest.fn(async () => true), openStorePage: jest.fn(async () => true) };
  updatePrefs({ runsSinceRatePrompt: 0, lastRatePromptAt: null });
});

test('the rating is offered after the third completed run, then at most once in 90 days', async () => {
  await completeRuns(2);
  expect(review.showSheet).not.toHaveBeenCalled();
  await completeRuns(1);
  expect(review.showSheet).toHaveBeenCalledTimes(1);

  jest.setSystemTime(Date.now() + 89 * DAY_MS);
  await completeRuns(4);
  expect(review.showSheet).toHaveBeenCalledTimes(1);
  jest.setSystemTime(Date.now() + DAY_MS);
  await completeRuns(1);
  expect(review.showSheet).toHaveBeenCalledTimes(2);
});

test('when the review sheet fails, it asks before opening the store page', async () => {
  review.showSheet.mockRejectedValue(new Error('no store'));
  await completeRuns(3);
  expect(review.openStorePage).not.toHaveBeenCalled();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Open the store' })));
  expect(review.openStorePage).toHaveBeenCalledTimes(1);
});
