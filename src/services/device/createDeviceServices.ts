import type { Services } from '../services';
import { createDeviceAr } from './ar';
import { createDeviceBilling } from './billing';
import { createExpoServices } from './createExpoServices';
import { createDeviceObjectCapture } from './objectCapture';
import { createDeviceRoomCapture } from './roomCapture';

/** Returns the production services: those of Expo's libraries and of our own native modules. */
export function createDeviceServices(): Services {
  const expoServices = createExpoServices();
  return {
    ...expoServices,
    ar: createDeviceAr(),
    billing: createDeviceBilling(),
    objectCapture: createDeviceObjectCapture(expoServices),
    roomCapture: createDeviceRoomCapture(),
  };
}
