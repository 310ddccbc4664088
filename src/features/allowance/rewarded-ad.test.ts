import { watchRewardedAd } from './rewarded-ad';

jest.useFakeTimers();

const after = (ms, value) => jest.fn(() => new Promise((resolve) => setTimeout(resolve, ms, value)));
const network = (parts) => ({ isRewardedAvailable: after(0, true), showRewarded: after(0, 'rewarded'), ...parts });
const fail = () => {
  throw new Error('No fill');
};

function watch(ads, signal = new AbortController().signal) {
  const outcome = jest.fn();
  watchRewardedAd(ads, signal).then(outcome);
  return outcome;
}

test('Scenario 16: an ad that loads in time may last 30 s', async () => {
  const outcome = watch(network({ isRewardedAvailable: after(7900, true), showRewarded: after(30_000, 'rewarded') }));
  await jest.advanceTimersByTimeAsync(37_900);
  expect(outcome).toHaveBeenCalledWith('rewarded');
});

test('Scenario 16: an ad that has not loaded is given up at 8 s, and is not shown if it comes later', async () => {
  const ads = network({ isRewardedAvailable: after(9000, true) });
  const outcome = watch(ads);
  await jest.advanceTimersByTimeAsync(7999);
  expect(outcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(outcome).toHaveBeenCalledWith('unavailable');
  await jest.advanceTimersByTimeAsync(5000);
  expect(ads.showRewarded).not.toHaveBeenCalled();
});

test.each([
  ['throws while loading', network({ isRewardedAvailable: fail })],
  ['throws while showing', network({ showRewarded: async () => fail() })],
  ['has no ad', network({ isRewardedAvailable: after(0, false) })],
  ['is not plugged in', undefined],
])('Scenario 16: there is no video when the network %s', async (_, ads) => {
  const outcome = watch(ads);
  await jest.advanceTimersByTimeAsync(10);
  expect(outcome).toHaveBeenCalledWith('unavailable');
});

test('no ad is shown to someone who closed the sheet while it loaded', async () => {
  const ads = network({ isRewardedAvailable: after(2000, true) });
  const attempt = new AbortController();
  const outcome = watch(ads, attempt.signal);
  attempt.abort();
  await jest.advanceTimersByTimeAsync(2000);
  expect(outcome).toHaveBeenCalledWith('closed');
  expect(ads.showRewarded).not.toHaveBeenCalled();
});
