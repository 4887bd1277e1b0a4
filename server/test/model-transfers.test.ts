import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createLink,
  createModel,
  createModelBody,
  createUser,
  type TestUser,
} from './support/factories.js';
import { createGlb, createPng, createUsdz } from './support/model-files.js';
import { startUpload } from './support/partial-upload.js';
import { discardJobs, listStoredKeys, waitUntil } from './support/state.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const GLB = createGlb();
const LARGE_GLB = createGlb({ sideM: 2, paddingBytes: 1_000_000 });
let user: TestUser;
let initialKeys: string[];

beforeEach(async () => {
  user = await createUser(server);
  await discardJobs(server);
  initialKeys = await listStoredKeys(server.fileStore);
});

async function countNewObjects(): Promise<number> {
  return (await listStoredKeys(server.fileStore)).filter((key) => !initialKeys.includes(key))
    .length;
}

async function declareModel(overrides: Record<string, unknown> = {}) {
  const { body } = await user.http.post('/models').send(createModelBody(overrides)).expect(201);
  return { ...body, uploadPath: body.uploadUrl.replace(server.url, '') };
}

const downloadFile = (modelId: string, name = 'file') =>
  user.http.get(`/models/${modelId}/${name}`).responseType('blob');

describe('upload', () => {
  it('stores the bytes unchanged', async () => {
    const model = await createModel(user, { file: LARGE_GLB });

    expect((await downloadFile(model.id)).body.equals(LARGE_GLB)).toBe(true);
  });

  it('accepts a chunked body', async () => {
    const { uploadUrl } = await declareModel();
    const upload = startUpload(uploadUrl, user.accessToken);

    upload.write(GLB.subarray(0, 5));
    upload.end(GLB.subarray(5));

    expect((await upload.readResponse()).body.fileVersion).toBe(1);
  });

  it('derives the share files again when the same bytes arrive after a failure', async () => {
    const { id } = await createModel(user);
    await server.database.query("UPDATE models SET share_state = 'failed' WHERE id = $1", [id]);

    const { body } = await user.http.put(`/models/${id}/file`).send(createGlb());

    expect(body.shareState).toBe('preparing');
  });

  it('changes nothing when the same bytes arrive again', async () => {
    const model = await createModel(user);

    const { body } = await user.http.put(`/models/${model.id}/file`).send(GLB).expect(200);

    expect(body).toEqual(model);
    expect(await countNewObjects()).toBe(1);
  });

  it.each([
    ['a foreign file', Buffer.alloc(2_000_000, 'text'), {}, 'unsupported_format'],
    ['a USDZ declared as GLB', createUsdz(), {}, 'unsupported_format'],
    ['a truncated GLB', LARGE_GLB.subarray(0, 5000), {}, 'file_incomplete'],
    ['a truncated USDZ', createUsdz().subarray(0, 60), { format: 'usdz' }, 'file_incomplete'],
    ['another length than declared', GLB, { byteLength: GLB.length + 4 }, 'file_mismatch'],
    ['an empty body', Buffer.alloc(0), { byteLength: 10 }, 'file_mismatch'],
  ])('refuses %s and stores nothing', async (_case, file, overrides, expectedCode) => {
    const { uploadPath } = await declareModel({ byteLength: file.length, ...overrides });

    const { body } = await user.http.put(uploadPath).send(file);

    expect(body.code).toBe(expectedCode);
    expect(await countNewObjects()).toBe(0);
  });

  it('refuses an oversized Content-Length before the body is sent', async () => {
    const { uploadUrl } = await declareModel();
    const upload = startUpload(uploadUrl, user.accessToken, 300_000_000);

    const { status } = await upload.readResponse();
    upload.abort();

    expect(status).toBe(413);
  });

  it('refuses a chunked body as soon as it exceeds the declared length', async () => {
    const { uploadUrl } = await declareModel();
    const upload = startUpload(uploadUrl, user.accessToken);

    upload.write(LARGE_GLB);
    const { body } = await upload.readResponse();
    upload.abort();

    expect(body.code).toBe('file_mismatch');
  });

  it('leaves nothing behind when it is aborted', async () => {
    const { uploadUrl } = await declareModel({ byteLength: LARGE_GLB.length });
    const upload = startUpload(uploadUrl, user.accessToken, LARGE_GLB.length);
    upload.write(LARGE_GLB.subarray(0, 500_000));
    await waitUntil(async () => expect(await countNewObjects()).toBe(1));

    upload.abort();

    await waitUntil(async () => expect(await countNewObjects()).toBe(0));
  });

  it('leaves nothing behind when the model is deleted meanwhile', async () => {
    const { model, uploadUrl } = await declareModel();
    const upload = startUpload(uploadUrl, user.accessToken, GLB.length);
    upload.write(GLB.subarray(0, 100));
    await waitUntil(async () => expect(await countNewObjects()).toBe(1));

    await user.http.delete(`/models/${model.id}`);
    upload.end(GLB.subarray(100));

    expect((await upload.readResponse()).status).toBe(404);
    expect(await countNewObjects()).toBe(0);
  });

  it('derives share files for a USDZ once its converted GLB arrives', async () => {
    const model = await createModel(user, { file: createUsdz(), format: 'usdz' });
    expect(model.needsGlb).toBe(true);

    await user.http.put(`/models/${model.id}/glb`).send(GLB).expect(200);
    await server.runJobs();

    expect((await user.http.get(`/models/${model.id}`)).body).toMatchObject({
      needsGlb: false,
      hasGlb: true,
      shareState: 'ready',
    });
  });

  it('asks for a conversion of a GLB with KTX2 textures', async () => {
    const file = createGlb({ requiredExtension: 'KHR_texture_basisu' });

    expect((await createModel(user, { file })).needsGlb).toBe(true);
  });

  it('serves a thumbnail with the type of its bytes', async () => {
    const model = await createModel(user);

    await user.http
      .put(`/models/${model.id}/thumbnail`)
      .type('text/html')
      .send(createPng())
      .expect(200);

    expect((await downloadFile(model.id, 'thumbnail')).type).toBe('image/png');
  });

  it('refuses a thumbnail that is no image', async () => {
    const model = await createModel(user);

    const response = await user.http
      .put(`/models/${model.id}/thumbnail`)
      .send(Buffer.from('<svg></svg>'));

    expect(response.body.code).toBe('unsupported_format');
  });

  it("removes a deleted model's files", async () => {
    const model = await createModel(user);

    await user.http.delete(`/models/${model.id}`);
    await server.runJobs();

    expect(await countNewObjects()).toBe(0);
  });
});

describe('replacement', () => {
  const REPLACEMENT = {
    fileId: 'second-file',
    byteLength: LARGE_GLB.length,
    widthCm: 200,
    heightCm: 200,
    depthCm: 200,
  };

  async function replaceFile(modelId: string) {
    const { uploadPath } = await declareModel({ id: modelId, ...REPLACEMENT });
    return (await user.http.put(uploadPath).send(LARGE_GLB).expect(200)).body;
  }

  it('keeps the stored file and size until the upload completes', async () => {
    const { id } = await createModel(user);

    const { model } = await declareModel({ id, ...REPLACEMENT, scale: 3 });

    expect(model).toMatchObject({
      fileId: id,
      fileVersion: 1,
      widthCm: 100,
      scale: 1,
      byteLength: GLB.length,
    });
  });

  it('switches the file and size together, and drops the thumbnail', async () => {
    const { id } = await createModel(user);
    await user.http.put(`/models/${id}/thumbnail`).send(createPng());

    expect(await replaceFile(id)).toMatchObject({
      ...REPLACEMENT,
      fileVersion: 2,
      hasThumbnail: false,
    });
  });

  it("keeps the model's links working", async () => {
    const link = await createLink(user);

    await replaceFile(link.modelId);
    await server.runJobs();

    await server.http.get(`/v/${link.slug}`).expect(200);
    expect((await user.http.get(`/links/${link.id}`)).body).toMatchObject({
      url: link.url,
      status: 'active',
      widthCm: 200,
    });
  });

  it('gives other content of the same length a new fileId', async () => {
    const model = await createModel(user, { file: createGlb({ sideM: 2 }) });

    const { body } = await user.http
      .put(`/models/${model.id}/file`)
      .send(createGlb({ sideM: 4 }))
      .expect(200);

    expect(body.fileId).not.toBe(model.fileId);
  });

  it('refuses a thumbnail of the replaced file', async () => {
    const { id, fileId } = await createModel(user);
    await replaceFile(id);

    const { body } = await user.http
      .put(`/models/${id}/thumbnail`)
      .query({ fileId })
      .send(createPng());

    expect(body.code).toBe('stale_file');
  });
});

describe('download', () => {
  it.each([
    ['bytes=4-11', 4, 11],
    ['bytes=100-', 100, GLB.length - 1],
    ['bytes=-8', GLB.length - 8, GLB.length - 1],
  ])('serves the range %s', async (range, start, end) => {
    const { id } = await createModel(user);

    const response = await downloadFile(id).set('Range', range).expect(206);

    expect(response.get('Content-Range')).toBe(`bytes ${start}-${end}/${GLB.length}`);
    expect(response.body).toEqual(GLB.subarray(start, end + 1));
  });

  it('refuses a range beyond the end', async () => {
    const { id } = await createModel(user);

    expect((await downloadFile(id).set('Range', 'bytes=999999-')).status).toBe(416);
  });

  it('serves the whole file when If-Range names other content', async () => {
    const { id } = await createModel(user);

    const response = await downloadFile(id).set({ Range: 'bytes=4-11', 'If-Range': '"other"' });

    expect(response.body).toEqual(GLB);
  });

  it('answers a matching If-None-Match with 304', async () => {
    const { id } = await createModel(user);
    const { headers } = await user.http.head(`/models/${id}/file`).expect(200);

    expect((await downloadFile(id).set('If-None-Match', headers.etag!)).status).toBe(304);
  });
});
