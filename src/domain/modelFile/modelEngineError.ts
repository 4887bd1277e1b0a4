import { CodedError } from '../errors';

const MODEL_ENGINE_ERROR_CODES = [
  'file_too_large',
  'file_empty',
  'file_truncated',
  'file_unsupported',
  'file_corrupt',
  'no_geometry',
  'geometry_unsupported',
  'engine_terminated',
  'engine_failed',
  'cancelled',
] as const;

export type ModelEngineErrorCode = (typeof MODEL_ENGINE_ERROR_CODES)[number];

const GEOMETRY_LOSS_CAUSES = [
  // Parts of the model are in other files that the package does not contain.
  'external_files',
  // USD payloads, sublayers, overrides, geometry variants or binary references.
  'composition',
  // USD point instancers.
  'instancing',
  // Points, lines, curves, volumes or other geometry that is not a surface mesh.
  'non_mesh_geometry',
  // A required glTF extension with no decoder.
  'required_extension',
] as const;

/** The feature that the engine cannot read in a file refused with `geometry_unsupported`. */
export type GeometryLossCause = (typeof GEOMETRY_LOSS_CAUSES)[number];

export class ModelEngineError extends CodedError<ModelEngineErrorCode> {
  /** Set only when `code` is `geometry_unsupported`. */
  readonly lossCause: GeometryLossCause | undefined;

  constructor(code: ModelEngineErrorCode, message: string, lossCause?: GeometryLossCause) {
    super(code, message);
    this.lossCause = lossCause;
  }
}
