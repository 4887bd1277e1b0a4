import { randomUUID } from 'node:crypto';

import { differenceInHours } from 'date-fns';

import { readData } from '@/services/api/apiClient';

import { waitUntil } from '../../scripts/support/waitUntil';
import type { Backend } from './backends';
import { createApi, createUser, getPastTimestamp } from './contractUser';

export function describeLinks(getBackend: () => Backend): void {
  function openLink(slug: string, visitorId: string = randomUUID()) {
    const request = { params: { path: { slug } }, body: { visitorId } };
    return waitUntil(async () => {
      const opened = await readData(
        createApi(getBackend()).publicClient.POST('/v/{slug}/open', request),
      );
      return opened.state !== 'preparing' && opened;
    });
  }

  describe('links', () => {
    it('creates an active link with the model’s true size', async () => {
      const user = await createUser(getBackend());
      const { id: modelId } = await user.uploadModel({ scale: 2 });

      const link = await user.createLink({ modelId, viewLimit: 50 });

      expect(link).toMatchObject({ status: 'active', viewCount: 0, viewLimit: 50, widthCm: 160 });
      expect(link.url).toBe(`${getBackend().url}/v/${link.slug}`);
      expect(link.slug).toHaveLength(10);
      expect(differenceInHours(link.expiresAt, link.serverTime, { roundingMethod: 'round' })).toBe(
        7 * 24,
      );
    });

    it('refuses a model whose file is not uploaded', async () => {
      const user = await createUser(getBackend());
      const { model } = await user.declareModel();

      await expect(user.createLink({ modelId: model.id })).rejects.toMatchObject({
        code: 'model_not_uploaded',
      });
    });

    it('refuses a view limit above the plan', async () => {
      const user = await createUser(getBackend());

      await expect(user.createLink({ viewLimit: 51 })).rejects.toMatchObject({
        status: 403,
        limit: 'views_per_link',
      });
    });

    it('refuses a Buy address that is not https', async () => {
      const user = await createUser(getBackend());

      await expect(user.createLink({ buyUrl: 'http://shop.test' })).rejects.toMatchObject({
        status: 400,
      });
    });

    it('creates none of a batch that exceeds the plan', async () => {
      const user = await createUser(getBackend());
      const modelIds = [(await user.uploadModel()).id, (await user.uploadModel()).id];

      const call = user.client.POST('/links/batch', {
        body: { modelIds, expiryDays: 7, viewLimit: 10 },
      });

      await expect(call).rejects.toMatchObject({ status: 403, limit: 'active_links' });
      expect(await user.listLinks()).toEqual([]);
    });

    it('cannot exceed the plan by pausing one link, creating another and resuming the first', async () => {
      const user = await createUser(getBackend());
      const { id } = await user.createLink();
      await user.changeLink(id, { action: 'pause' });
      await user.createLink();

      await expect(user.changeLink(id, { action: 'resume' })).rejects.toMatchObject({
        limit: 'active_links',
      });

      expect(await user.listLinks()).toMatchObject([
        { status: 'active' },
        { id, status: 'paused' },
      ]);
    });

    it('extends a paused link that has expired from now, and clears the pause', async () => {
      const user = await createUser(getBackend());
      const { id } = await user.createLink();
      await user.changeLink(id, { action: 'pause' });
      await getBackend().updateLink(id, { expiresAt: getPastTimestamp(0) });

      const link = await user.changeLink(id, { action: 'extend', expiryDays: 1 });

      expect(link.status).toBe('active');
      expect(differenceInHours(link.expiresAt, link.serverTime, { roundingMethod: 'round' })).toBe(
        24,
      );
    });

    it('makes a used-up link active by raising its limit', async () => {
      const user = await createUser(getBackend());
      const { id } = await user.createLink();
      await getBackend().updateLink(id, { viewCount: 10 });
      expect(await user.listLinks()).toMatchObject([{ status: 'limit_reached' }]);

      expect((await user.changeLink(id, { action: 'raise_limit', viewLimit: 20 })).status).toBe(
        'active',
      );
    });

    it('refuses to change a revoked link', async () => {
      const user = await createUser(getBackend());
      const { id } = await user.createLink();

      await user.client.POST('/links/{id}/revoke', { params: { path: { id } } });

      await expect(user.changeLink(id, { action: 'extend', expiryDays: 7 })).rejects.toMatchObject({
        code: 'link_revoked',
      });
    });

    it('revokes the links of a deleted model', async () => {
      const user = await createUser(getBackend());
      const { modelId } = await user.createLink();

      await user.client.DELETE('/models/{id}', { params: { path: { id: modelId } } });

      expect(await user.listLinks()).toMatchObject([{ status: 'revoked', modelName: 'Oak chair' }]);
    });
  });

  describe('opening a link', () => {
    it('counts each visitor once, in the total and in the views per day', async () => {
      const user = await createUser(getBackend());
      const { id, slug } = await user.createLink();
      const visitorId = randomUUID();

      for (const currentId of [visitorId, visitorId, randomUUID()]) await openLink(slug, currentId);

      const { items } = await readData(
        user.client.GET('/links/{id}/views', { params: { path: { id } } }),
      );
      expect(await user.listLinks()).toMatchObject([{ viewCount: 2 }]);
      expect(items).toHaveLength(30);
      expect(items.reduce((sum, day) => sum + day.viewCount, 0)).toBe(2);
    });

    it('says why a link has ended', async () => {
      const user = await createUser(getBackend());
      const { id, slug } = await user.createLink();
      await user.changeLink(id, { action: 'pause' });

      expect(await openLink(slug)).toEqual({ state: 'ended', reason: 'paused' });
    });

    it('does not find an unknown slug', async () => {
      await expect(openLink('aaaaaaaaaa')).rejects.toMatchObject({
        status: 404,
        code: 'not_found',
      });
    });
  });
}
