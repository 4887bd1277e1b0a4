import { CodedError } from '../errors';

export type ModelEngineErrorCode =
  | 'file_too_large'
  | 'file_empty'
  | 'file_truncated'
  | 'file_unsupported'
  | 'file_corrupt'
  | 'no_geometry'
  | 'geometry_unsupported'
  | 'engine_terminated'
  | 'engine_failed'
  | 'cancelled';

/** The feature that the engine cannot read in a file refused with `geometry_unsupported`. */
export type GeometryLossCause =
  // Parts of the model are in other files that the package does not contain.
  | 'external_files'
  // USD payloads, sublayers, overrides, geometry variants or binary references.
  | 'composition'
  // USD point instancers.
  | 'instancing'
  // Points, lines, curves, volumes or other geometry that is not a surface mesh.
  | 'non_mesh_geometry'
  // A required glTF extension with no decoder.
  | 'required_extension';

export class ModelEngineError extends CodedError<ModelEngineErrorCode> {
  /** Set only when `code` is `geometry_unsupported`. */
  readonly lossCause: GeometryLossCause | undefined;

  constructor(code: ModelEngineErrorCode, message: string, lossCause?: GeometryLossCause) {
    super(code, message);
    this.lossCause = lossCause;
  }
}
