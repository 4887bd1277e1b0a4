import { act, fireEvent, screen } from '@testing-library/react-native';

import { ModelEngineError } from '@/domain/modelFile/modelEngineError';
import { findSample } from '@/services/sampleCatalog';

import { SURFACE_POINTS } from '../../../../dev/simulated-ar/roomLayout';
import {
  measureEntities,
  openSampleInAr,
  tapPosition,
  waitForPendingItem,
} from '../../../../dev/testing/arDriver';
import { fireGesture } from '../../../../dev/testing/fireGesture';
import { pressControl, renderApp } from '../../../../dev/testing/renderApp';

const OTHER_FLOOR_POINT = { ...SURFACE_POINTS.floor, x: -2, z: -4 };

async function openAr(options?) {
  const app = await renderApp(options);
  await openSampleInAr();
  return { ...app, ar: app.services.ar };
}

async function placeArmchair(options?) {
  const app = await openAr(options);
  await waitForPendingItem();
  await tapPosition(app.ar, SURFACE_POINTS.floor);
  return app;
}

async function addSofa(ar) {
  await pressControl('Add item');
  fireEvent.changeText(screen.getByLabelText('Search items'), 'halden');
  await pressControl('Halden sofa');
  await waitForPendingItem();
  await tapPosition(ar, OTHER_FLOOR_POINT);
}

const pinchBy = (scale) => fireGesture('ar-pinch', [{ scale: 1 }, { scale: 1 }, { scale }]);

describe('placing', () => {
  it('places a sample at its true size', async () => {
    const { services } = await placeArmchair();

    expect((await measureEntities(services))[0].widthCm).toBeCloseTo(
      findSample('alder-armchair').sizeCm.widthCm,
      1,
    );
  });

  it('plays a haptic on placement', async () => {
    const { services } = await placeArmchair();

    expect(services.haptics.playedEffects.at(-1)).toBe('success');
  });

  it('coaches while no suitable surface is in view', async () => {
    const { ar } = await openAr();
    await waitForPendingItem();

    act(() => ar.aimAt(SURFACE_POINTS.wall));

    expect(screen.getByText(/^Point at the floor or a table/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Place here' })).toBeDisabled();
  });

  it('asks to move slowly when tracking is lost', async () => {
    const { scenario } = await placeArmchair();

    act(() => scenario.setState({ isTrackingLost: true }));

    expect(screen.getByText('Move device slowly')).toBeOnTheScreen();
  });

  it('releases the camera on close', async () => {
    const { ar } = await placeArmchair();

    await pressControl('Close');

    expect(ar.isCameraInUse()).toBe(false);
  });
});

describe('gestures', () => {
  it('moves an item that is dragged', async () => {
    const { ar } = await placeArmchair();
    const start = ar.getScreenPoint(SURFACE_POINTS.floor);

    await fireGesture('ar-drag', [start, start, ar.getScreenPoint(OTHER_FLOOR_POINT)]);

    expect(ar.getEntities()[0].position).toMatchObject({
      x: expect.closeTo(-2),
      z: expect.closeTo(-4),
    });
  });

  it('ignores a drag that starts beside the item', async () => {
    const { ar } = await placeArmchair();
    const [{ position }] = ar.getEntities();
    const start = ar.getScreenPoint(OTHER_FLOOR_POINT);

    await fireGesture('ar-drag', [start, start, { x: 200, y: 700 }]);

    expect(ar.getEntities()[0].position).toEqual(position);
  });

  it('turns an item clockwise with a clockwise twist', async () => {
    const { ar } = await placeArmchair();
    const getYawRad = () => 2 * Math.asin(ar.getEntities()[0].orientation.y);
    const initialYawRad = getYawRad();

    await fireGesture('ar-rotate', [{ rotation: 0 }, { rotation: 0 }, { rotation: 0.5 }]);

    expect(getYawRad()).toBeCloseTo(initialYawRad - 0.5);
  });

  it('ignores a pinch while the scale is locked', async () => {
    const { ar } = await placeArmchair();

    await pinchBy(1.5);

    expect(ar.getEntities()[0].scale).toBe(1);
  });

  it('scales with a pinch once unlocked, and shows the percentage', async () => {
    const { ar } = await placeArmchair();
    await pressControl('Unlock scale');

    await pinchBy(1.5);

    expect(ar.getEntities()[0].scale).toBe(1.5);
    expect(screen.getByText('150%')).toBeOnTheScreen();
  });

  it('returns to true size', async () => {
    const { ar } = await placeArmchair();
    await pressControl('Unlock scale');
    await pinchBy(1.5);

    await pressControl('Back to 100%');

    expect(ar.getEntities()[0].scale).toBe(1);
  });
});

describe('several items', () => {
  it('removes the item that was tapped', async () => {
    const { ar } = await placeArmchair();
    await addSofa(ar);

    await tapPosition(ar, SURFACE_POINTS.floor);
    await pressControl('Remove item');

    expect(ar.getEntities()).toMatchObject([{ fileUri: expect.stringContaining('halden-sofa') }]);
  });
});

describe('screenshot', () => {
  it('saves to the photo library', async () => {
    const { services } = await placeArmchair();

    await pressControl('Take photo');
    await pressControl('Save to Photos');

    await screen.findByText('Saved to Photos');
    expect(services.mediaLibrary.savedUris).toHaveLength(1);
  });

  it('can be shared when photo access is denied', async () => {
    const { services } = await placeArmchair({ scenario: { photoPermission: 'denied' } });
    await pressControl('Take photo');
    await pressControl('Save to Photos');
    await screen.findByText(/^Photo access is off/);

    await pressControl('Share');

    expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });
});

describe('failures', () => {
  it('offers Open Settings without starting the camera when access is denied', async () => {
    const { ar } = await openAr({ scenario: { cameraPermission: 'denied' } });

    await screen.findByRole('button', { name: 'Open Settings' });

    expect(ar.isCameraInUse()).toBe(false);
  });

  it('offers the 3D preview on a device without AR', async () => {
    await openAr({ scenario: { hasAr: false } });

    await pressControl('View in 3D');

    expect(await screen.findByText(/^True size/)).toBeOnTheScreen();
  });

  it('retries a failed conversion', async () => {
    const { services } = await renderApp();
    services.modelEngine.failNextJob(new ModelEngineError('engine_terminated', 'test'));
    await openSampleInAr();
    await screen.findByText('This item didn’t load');

    await pressControl('Try again');

    expect(await screen.findByText('Tap where you want it')).toBeOnTheScreen();
  });

  it('removes an item that the AR view cannot load', async () => {
    const { ar } = await openAr();
    await waitForPendingItem();
    ar.setEntityLoadError('out of memory');

    await tapPosition(ar, SURFACE_POINTS.floor);

    expect(screen.getByText(/couldn’t display this model/)).toBeOnTheScreen();
    expect(ar.getEntities()).toEqual([]);
  });

  it('restarts after a session error', async () => {
    const { ar } = await placeArmchair();
    act(() => ar.failSession('camera_unavailable'));
    await screen.findByText(/^Another app may be using the camera/);

    await pressControl('Try again');

    expect(await screen.findByText('Tap where you want it')).toBeOnTheScreen();
  });
});
