import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from '@/app/root';
import { createDeviceServices } from '@/services/device';

// An ad network joins these as `ads`: see docs/ads-and-release.md.
const services = createDeviceServices();

registerRootComponent(() => createElement(Root, { services }));
