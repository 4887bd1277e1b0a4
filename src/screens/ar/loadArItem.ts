import type { ArItem } from '@/domain/ar/arItem';
import type { ArFileSource, ArSource } from '@/domain/ar/arSource';
import { CodedError } from '@/domain/errors';
import { scaleSize } from '@/domain/length';
import { getTrueSizeCm, type Model } from '@/domain/model/model';
import type { ModelFormat } from '@/domain/modelFile/modelFormat';
import { getLargestSideCm } from '@/domain/modelFile/modelUnit';
import type { ViewMode } from '@/domain/viewItem/viewItem';
import { TEMPORARY_DIRECTORY } from '@/services/fileStorage';
import type { EngineJobOptions } from '@/services/modelEngine';
import { findSample } from '@/services/sampleCatalog';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/createStores';

interface LoadContext {
  services: Services;
  stores: Stores;
  format: ModelFormat;
  jobOptions: EngineJobOptions;
  getModeName: (mode: ViewMode) => string;
}

const AR_KINDS: Record<Model['kind'], ArItem['kind']> = {
  rug: 'rug',
  room: 'tabletopRoom',
  chair: 'object',
  table: 'object',
  other: 'object',
};

/** Provides the file of `source` in `context.format`, converting or building it when necessary. */
export function loadArItem(source: ArSource, context: LoadContext): Promise<ArItem> {
  switch (source.kind) {
    case 'model':
      return loadModel(source.modelId, context);
    case 'sample':
      return loadSample(source.sampleId, context);
    case 'viewItem':
      return loadViewItem(source.viewItemId, context);
    case 'file':
      return loadFile(source, context);
  }
}

async function loadModel(id: string, { stores, format, jobOptions }: LoadContext): Promise<ArItem> {
  await stores.models.getState().load();
  const model = requireItem(stores.models.getState().records.get(id), id);
  return {
    name: model.name,
    kind: AR_KINDS[model.kind],
    path: await stores.modelFiles.getDerivedPath(model, format, jobOptions),
    fileScale: model.scale,
    trueSizeCm: getTrueSizeCm(model),
  };
}

async function loadSample(
  id: string,
  { services, format, jobOptions }: LoadContext,
): Promise<ArItem> {
  const sample = requireItem(findSample(id), id);
  const glbPath = await services.sampleFiles.getModelPath(sample);
  const path = format === 'glb' ? glbPath : `${glbPath}.${format}`;
  if (!(await services.fileStorage.exists(path))) {
    await services.modelEngine.convertModel(
      { path: glbPath, format, outputPath: path, unitFactor: 1 },
      jobOptions,
    );
  }
  return {
    name: sample.name,
    kind: AR_KINDS[sample.kind],
    path,
    fileScale: 1,
    trueSizeCm: sample.sizeCm,
  };
}

async function loadViewItem(id: string, context: LoadContext): Promise<ArItem> {
  const { findItem, buildModelFile, markUsed } = context.stores.viewItems.getState();
  const item = requireItem(await findItem(id), id);
  const { path, sizeCm } = await buildModelFile(item, context.format, context.jobOptions);
  // The order of the Favorites strip is not worth failing a placement for.
  await markUsed(id).catch(() => undefined);
  return {
    name: context.getModeName(item.mode),
    kind: item.mode === 'rug' ? 'rug' : 'wallItem',
    path,
    fileScale: 1,
    trueSizeCm: sizeCm,
  };
}

async function loadFile(
  source: ArFileSource,
  { services, format, jobOptions }: LoadContext,
): Promise<ArItem> {
  const { name, isRoom = false } = source;
  const kind = isRoom ? 'tabletopRoom' : 'object';
  const trueSizeCm = scaleSize(source.sizeCm, source.scale);
  if (isRoom && source.format === format) {
    return { name, kind, path: source.path, fileScale: source.scale, trueSizeCm };
  }

  // A downloaded file may be compressed, off center or already scaled.
  const path = `${TEMPORARY_DIRECTORY}/ar/${services.idGenerator.createId()}.${format}`;
  const { sizeCm } = await services.modelEngine.convertModel(
    { path: source.path, format, outputPath: path, unitFactor: 1 },
    jobOptions,
  );
  return {
    name,
    kind,
    path,
    fileScale: getLargestSideCm(trueSizeCm) / getLargestSideCm(sizeCm),
    trueSizeCm,
  };
}

function requireItem<Item>(item: Item | undefined, id: string): Item {
  if (item === undefined) throw new CodedError('ar_item_missing', `No item with id "${id}"`);
  return item;
}
