import { hasErrorCode } from '@/domain/errors';

const CAUSES = ['payload_too_large', 'record_limit'] as const;

export type PlanRefusalCause = (typeof CAUSES)[number];

/** A room plan that the server will not take until the user changes something. */
export interface RefusedPlan {
  name: string;
  cause: PlanRefusalCause;
}

export function findRefusalCause(error: unknown): PlanRefusalCause | undefined {
  return CAUSES.find((cause) => hasErrorCode(error, cause));
}
