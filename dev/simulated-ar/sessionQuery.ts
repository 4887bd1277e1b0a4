import type { ScreenPoint, Vector3 } from '@/domain/ar/geometry';
import type { SurfaceHit } from '@/domain/ar/surface';

import type { SimulatedSession } from './simulatedSession';

/** A call to a DOM component cannot return a value, so `ArView`'s methods cross as messages. */
export type SessionQuery =
  | { method: 'raycastSurface' | 'hitTestEntity'; point: ScreenPoint }
  | { method: 'projectPoints'; positions: Vector3[] }
  | { method: 'captureScreenshot' };

/** Has the one member that belongs to the query's method. */
export interface SessionAnswer {
  hit?: SurfaceHit | null;
  entityId?: string | null;
  points?: (ScreenPoint | null)[];
  jpegBase64?: string;
}

export function answerQuery(session: SimulatedSession, query: SessionQuery): SessionAnswer {
  switch (query.method) {
    case 'raycastSurface':
      return { hit: session.raycastSurface(query.point) };
    case 'hitTestEntity':
      return { entityId: session.hitTestEntity(query.point) };
    case 'projectPoints':
      return { points: query.positions.map(session.projectPoint) };
    case 'captureScreenshot':
      return { jpegBase64: session.captureScreenshot().split(',')[1] };
  }
}
