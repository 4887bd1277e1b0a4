import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type {
  BuildBoxModelRequest,
  BuildRoomModelRequest,
  BuildViewItemModelRequest,
  ConvertModelRequest,
  InspectModelRequest,
  ModelInspection,
  RenderThumbnailRequest,
  WrittenModel,
} from '@/domain/modelFile/engineJobs';

export interface EngineJobOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1 that never decreases. */
  onProgress?: (fraction: number) => void;
}

interface DimensionLabels {
  width: string;
  height: string;
  depth: string;
}

export interface ModelPreviewProps {
  /** The `FileStorage` path of a GLB or USDZ, in any unit. */
  path: string;
  accessibilityLabel: string;
  /** `room` looks down into a file from `buildRoomModel` and hides the walls nearest the camera. */
  mode?: 'object' | 'room';
  /** The text of the dimension lines. No lines are drawn without it. */
  dimensionLabels?: DimensionLabels;
  /** Points at the top and bottom edges that other views cover; the model is framed between them. */
  contentInsets?: { top: number; bottom: number };
  onProgress?: (fraction: number) => void;
  onLoad?: () => void;
  /** Receives a `ModelEngineError` or a `FileStorage` error. Change the `key` to retry. */
  onError?: (error: unknown) => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * Measures, renders, converts and builds 3D models. All paths are `FileStorage` paths. Jobs run one
 * at a time, and an output file appears only when its job succeeds. A job rejects with a
 * `ModelEngineError`, or with the `FileStorage` error when a read or write fails.
 */
export interface ModelEngine {
  inspectModel(request: InspectModelRequest, options?: EngineJobOptions): Promise<ModelInspection>;
  renderThumbnail(request: RenderThumbnailRequest, options?: EngineJobOptions): Promise<void>;
  convertModel(request: ConvertModelRequest, options?: EngineJobOptions): Promise<WrittenModel>;
  buildViewItemModel(
    request: BuildViewItemModelRequest,
    options?: EngineJobOptions,
  ): Promise<WrittenModel>;
  buildBoxModel(request: BuildBoxModelRequest, options?: EngineJobOptions): Promise<WrittenModel>;
  buildRoomModel(request: BuildRoomModelRequest, options?: EngineJobOptions): Promise<WrittenModel>;
  /** The invisible view that runs the jobs. `App` mounts it once. */
  Host: ComponentType;
  /** The orbit view, on the backdrop color. It fills its parent unless `style` sizes it. */
  ModelPreview: ComponentType<ModelPreviewProps>;
}
