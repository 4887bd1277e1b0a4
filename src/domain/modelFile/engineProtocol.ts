import { z } from 'zod';

import type {
  BuildBoxModelRequest,
  BuildRoomModelRequest,
  BuildViewItemModelRequest,
  ConvertModelRequest,
  InspectModelRequest,
  RenderThumbnailRequest,
} from './engineJobs';
import {
  ModelEngineError,
  type GeometryLossCause,
  type ModelEngineErrorCode,
} from './modelEngineError';
import { MODEL_FORMATS } from './modelFormat';

// The messages between React Native and the engine's page. They are JSON, so bytes are base64.

/** A multiple of 3, so that a full chunk is exactly 1 MiB of base64. */
export const CHUNK_BYTE_LENGTH = 768 * 1024;

export type EngineJob =
  | ({ kind: 'inspectModel' } & InspectModelRequest)
  | ({ kind: 'renderThumbnail' } & RenderThumbnailRequest)
  | ({ kind: 'convertModel' } & ConvertModelRequest)
  | ({ kind: 'buildViewItemModel' } & BuildViewItemModelRequest)
  | ({ kind: 'buildBoxModel' } & BuildBoxModelRequest)
  | ({ kind: 'buildRoomModel' } & BuildRoomModelRequest);

export interface FileChunk {
  base64: string;
  fileByteLength: number;
}

export interface EngineFailure {
  code: ModelEngineErrorCode;
  message: string;
  lossCause?: GeometryLossCause;
}

export type EngineJobOutcome = { result: unknown } | { failure: EngineFailure };

/**
 * The calls that the page makes. The page pulls jobs and chunks, which bounds the memory that
 * React Native holds. A call for a job that has ended rejects, which stops the job in the page.
 */
export interface EngineBridge {
  /** Resolves when a job is available. */
  takeJob: () => Promise<{ jobId: number; job: EngineJob }>;
  readChunk: (jobId: number, path: string, offset: number) => Promise<FileChunk>;
  writeChunk: (jobId: number, path: string, base64: string) => Promise<void>;
  reportProgress: (jobId: number, fraction: number) => Promise<void>;
  finishJob: (jobId: number, outcome: EngineJobOutcome) => Promise<void>;
}

const sizeSchema = z.object({ widthCm: z.number(), heightCm: z.number(), depthCm: z.number() });

export const modelInspectionSchema = z.object({
  format: z.enum(MODEL_FORMATS),
  sizeCm: sizeSchema,
  triangleCount: z.number(),
  hasDeclaredUnit: z.boolean(),
  isServerDecodable: z.boolean(),
  hasMissingTextures: z.boolean(),
});

export const writtenModelSchema = z.object({ sizeCm: sizeSchema, byteLength: z.number() });

export function serializeFailure(error: unknown): EngineFailure {
  return error instanceof ModelEngineError
    ? { code: error.code, message: error.message, lossCause: error.lossCause }
    : { code: 'engine_failed', message: String(error) };
}

export function deserializeFailure({ code, message, lossCause }: EngineFailure): ModelEngineError {
  return new ModelEngineError(code, message, lossCause);
}
