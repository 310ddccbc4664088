import { registerRootComponent } from 'expo';

import { Root } from '@/app/root';
import { createDeviceServices } from '@/services/device';

import { adStandIn } from './ad-stand-in';
import { PlaceholderAd } from './PlaceholderAd';

const services = { ...createDeviceServices(), ads: adStandIn };

registerRootComponent(() => (
  <>
    <Root services={services} />
    <PlaceholderAd />
  </>
));
