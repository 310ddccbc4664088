import { withConsent } from './consent';

const network = () => ({
  requestConsentIfRequired: jest.fn(async () => {}),
  isRewardedAvailable: jest.fn(async () => true),
});

test('consent is asked for once, however many ads follow', async () => {
  const vendor = network();
  const ads = withConsent(vendor);
  await Promise.all([ads.requestConsentIfRequired(), ads.isRewardedAvailable(), ads.isRewardedAvailable()]);
  expect(vendor.requestConsentIfRequired).toHaveBeenCalledTimes(1);
});

test('no ad is requested while asking fails, and the next ad asks again', async () => {
  const vendor = network();
  vendor.requestConsentIfRequired.mockRejectedValueOnce(new Error('offline'));
  const ads = withConsent(vendor);
  await expect(ads.isRewardedAvailable()).rejects.toThrow('offline');
  expect(vendor.isRewardedAvailable).not.toHaveBeenCalled();
  await expect(ads.isRewardedAvailable()).resolves.toBe(true);
});
