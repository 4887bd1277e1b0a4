import type { Services } from '../services';
import { createDeviceAr } from './ar';
import { createDeviceBilling } from './billing';
import { createExpoServices } from './createExpoServices';

/** Returns the production services: those of Expo's libraries and of our own native modules. */
export function createDeviceServices(): Services {
  return {
    ...createExpoServices(),
    ar: createDeviceAr(),
    billing: createDeviceBilling(),
  };
}
