import { isUnitConfirmationRequired, suggestModelUnit } from '@/domain/modelFile/modelUnit';
import type { EngineClient } from '@/services/modelEngineBridge/engineClient';

/** Returns the size of a GLB or USDZ as the app reads it, before the unit sheet. */
export async function inspectModelFile(engine: EngineClient, path: string): Promise<object> {
  const inspection = await engine.inspectModel({ path });
  const { sizeCm, triangleCount } = inspection;
  const suggestedUnit = isUnitConfirmationRequired(inspection) ? suggestModelUnit(sizeCm) : null;
  return { ...sizeCm, triangleCount, suggestedUnit: suggestedUnit ?? undefined };
}
