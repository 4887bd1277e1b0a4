import { randomUUID } from 'node:crypto';

import { readData } from '@/services/api/apiClient';

import { createGlb, createUsdz } from '../../dev/factories/glb';
import type { Backend } from './backends';
import { createUser, getPastTimestamp, GLB } from './contractUser';

export function describeLibrary(getBackend: () => Backend): void {
  describe('models', () => {
    it('returns the uploaded bytes', async () => {
      const user = await createUser(getBackend());
      const { id } = await user.uploadModel();

      const response = await user.transferFile(`/models/${id}/file`);

      expect(Buffer.from(await response.arrayBuffer())).toEqual(Buffer.from(GLB));
    });

    it('refuses a file of another length than the declared one', async () => {
      const user = await createUser(getBackend());
      const { uploadUrl } = await user.declareModel({ byteLength: GLB.length + 4 });

      await expect(user.transferFile(uploadUrl, GLB)).rejects.toMatchObject({
        code: 'file_mismatch',
      });
    });

    it('asks for a converted GLB of a USDZ until it has one', async () => {
      const user = await createUser(getBackend());
      const { id, needsGlb } = await user.uploadModel({ format: 'usdz' }, createUsdz());
      expect(needsGlb).toBe(true);

      const response = await user.transferFile(`/models/${id}/glb`, GLB);

      expect(await response.json()).toMatchObject({ needsGlb: false, hasGlb: true });
    });

    it('keeps the stored file in effect until its replacement is uploaded', async () => {
      const user = await createUser(getBackend());
      const { id } = await user.uploadModel({ fileId: 'first' });
      const bytes = createGlb({ widthCm: 200 });
      const replacement = { id, fileId: 'second', widthCm: 200, byteLength: bytes.length };

      const { model, uploadUrl } = await user.declareModel({
        ...replacement,
        updatedAt: getPastTimestamp(20),
      });
      expect(model).toMatchObject({ fileId: 'first', widthCm: 80 });

      expect(await (await user.transferFile(uploadUrl, bytes)).json()).toMatchObject({
        ...replacement,
        fileVersion: 2,
      });
    });

    it.each([
      [20, 'Renamed'],
      [5, 'Oak chair'],
    ])('resolves an edit at minute %d against one at minute 10', async (minute, expectedName) => {
      const user = await createUser(getBackend());
      const { id } = await user.uploadModel();
      const body = { name: 'Renamed', updatedAt: getPastTimestamp(minute) };

      const model = await readData(
        user.client.PATCH('/models/{id}', { params: { path: { id } }, body }),
      );

      expect(model.name).toBe(expectedName);
    });

    it('refuses a deletion that is older than the last edit', async () => {
      const user = await createUser(getBackend());
      const { id } = await user.uploadModel();

      const call = user.client.DELETE('/models/{id}', {
        params: { path: { id }, query: { deletedAt: getPastTimestamp(5) } },
      });

      await expect(call).rejects.toMatchObject({ status: 409, code: 'stale_delete' });
    });

    it('refuses a write that is older than the deletion', async () => {
      const user = await createUser(getBackend());
      const { id } = await user.uploadModel();
      await user.client.DELETE('/models/{id}', { params: { path: { id } } });

      await expect(user.declareModel({ id })).rejects.toMatchObject({
        status: 410,
        code: 'record_deleted',
      });
    });

    it('refuses a sixth model on the Free plan', async () => {
      const user = await createUser(getBackend());
      await Promise.all(Array.from({ length: 5 }, () => user.declareModel()));

      await expect(user.declareModel()).rejects.toMatchObject({
        status: 403,
        limit: 'cloud_models',
      });
    });

    it('hides a model from another user', async () => {
      const { id } = await (await createUser(getBackend())).uploadModel();
      const other = await createUser(getBackend());

      await expect(other.transferFile(`/models/${id}/file`)).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('changes', () => {
    it('lists a model only once its file is uploaded', async () => {
      const user = await createUser(getBackend());
      await user.declareModel();
      const { id } = await user.uploadModel();

      expect((await user.listChanges()).models).toMatchObject([{ id }]);
    });

    it('lists only what changed after the cursor', async () => {
      const user = await createUser(getBackend());
      await user.uploadModel();
      const params = { path: { id: randomUUID() } };
      await user.client.PUT('/categories/{id}', {
        params,
        body: { name: 'Chairs', color: 'moss', updatedAt: getPastTimestamp(10) },
      });
      const { cursor } = await user.listChanges();

      await user.client.DELETE('/categories/{id}', { params });

      expect(await user.listChanges(cursor)).toMatchObject({
        models: [],
        categories: [],
        tombstones: [{ type: 'category', id: params.path.id }],
        hasMore: false,
      });
    });
  });

  describe('room plans', () => {
    async function createSharedPlan() {
      const user = await createUser(getBackend());
      const params = { path: { id: randomUUID() } };
      const savePlan = (name: string, minute: number, baseUpdatedAt: string | null) => {
        const content = { name, unit: 'cm', areaM2: null, layout: { walls: [] } } as const;
        const body = {
          ...content,
          updatedAt: getPastTimestamp(minute),
          baseUpdatedAt,
          deviceId: name,
        };
        return readData(user.client.PUT('/room-plans/{id}', { params, body }));
      };
      return { savePlan, baseUpdatedAt: (await savePlan('Loft', 10, null)).roomPlan.updatedAt };
    }

    it('applies an edit of the stored version, even from a slow clock', async () => {
      const { savePlan, baseUpdatedAt } = await createSharedPlan();

      expect(await savePlan('Edited', 5, baseUpdatedAt)).toMatchObject({
        roomPlan: { name: 'Edited' },
        conflictCopy: null,
      });
    });

    it('keeps the earlier of two concurrent edits as a copy', async () => {
      const { savePlan, baseUpdatedAt } = await createSharedPlan();
      await savePlan('Later', 30, baseUpdatedAt);

      expect(await savePlan('Earlier', 20, baseUpdatedAt)).toMatchObject({
        roomPlan: { name: 'Later' },
        conflictCopy: { name: 'Earlier (copy)' },
      });
    });
  });
}
