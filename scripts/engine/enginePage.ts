import type { EngineBridge } from '@/domain/modelFile/engineProtocol';
import { serveJobs } from '@/model-engine/bridge/serveJobs';

// `startEngine` exposes the methods of the bridge as globals before this script runs.
declare const window: EngineBridge;

void serveJobs(window);
