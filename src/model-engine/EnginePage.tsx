'use dom';

import type { DOMProps } from 'expo/dom';

import type { EngineBridge } from '@/domain/modelFile/engineProtocol';

import { JobRunner } from './bridge/JobRunner';
import { OrbitPreview, type OrbitPreviewProps } from './preview/OrbitPreview';

type EnginePageProps = { dom?: DOMProps } & (
  ({ purpose: 'jobs' } & EngineBridge) | ({ purpose: 'preview' } & OrbitPreviewProps)
);

/**
 * The engine's only DOM component. Expo bundles each DOM component separately, so one page serves
 * both purposes and the app ships three.js and its decoders once. Expo requires a default export.
 */
export default function EnginePage(props: EnginePageProps) {
  return props.purpose === 'jobs' ? <JobRunner {...props} /> : <OrbitPreview {...props} />;
}
