import { screen } from '@testing-library/react-native';

import { createFakeLinking } from '../../../../dev/fakes/linking';
import { seedOneLink } from '../../../../dev/seed/links';
import type { Seed } from '../../../../dev/seed/seed';
import { SURFACE_POINTS } from '../../../../dev/simulated-ar/roomLayout';
import { measureEntities, tapPosition, waitForPendingItem } from '../../../../dev/testing/arDriver';
import { pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { findSample } from '../../../services/sampleCatalog';

const seedSignOut: Seed = ({ stores }) => stores.session.getState().signOut();

/** Launches the app from another user's link, on a phone where nobody is signed in. */
async function receiveLink(changes = {}) {
  const app = await renderApp({ account: 'free', seeds: [seedOneLink, seedSignOut] });
  const [link] = app.server.getAccount('free@roomwright.test').links;
  app.server.updateLink(link.id, changes);
  const url = `${app.server.url}/v/${link.slug}`;
  app.services.linking = createFakeLinking({ initialUrl: url });
  await app.restartApp();
  return { ...app, link, url };
}

it('places the shared model at its true size', async () => {
  const { services } = await receiveLink();

  await pressControl('View in your space');
  await waitForPendingItem();
  await tapPosition(services.ar, SURFACE_POINTS.floor);

  const [{ widthCm }] = await measureEntities(services);
  expect(widthCm).toBeCloseTo(findSample('alder-armchair').sizeCm.widthCm, 0);
});

it('counts two openings in one launch as one view', async () => {
  const { services, link, url } = await receiveLink();
  await screen.findByText('Shared with you');
  await pressControl('Back');

  services.linking.receiveUrl(url);
  await screen.findByText('Shared with you');

  expect(link.viewCount).toBe(1);
});

it('opens the shop’s page', async () => {
  const { services } = await receiveLink({ buyUrl: 'https://shop.example/alder' });

  await pressControl('Buy at shop.example');

  expect(services.linking.openedUrls).toEqual(['https://shop.example/alder']);
});

it('says that an ended link is no longer available', async () => {
  await receiveLink({ isRevoked: true });

  expect(await screen.findByText('This link is no longer available')).toBeOnTheScreen();
});
