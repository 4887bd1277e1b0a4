import { useTranslation } from 'react-i18next';

import type { PlanLayout } from '@/domain/roomPlan/roomPlan';
import { parseCapturedRoom } from '@/domain/scan/capturedRoom';
import { convertScans } from '@/domain/scan/convertScans';
import { useServices } from '@/hooks/useAppContext';
import { isNamedSection } from '@/i18n/sectionName';

/** Returns the function that converts RoomPlan JSON texts to one plan, or throws a `ScanError`. */
export function useScanConverter(): (jsons: readonly string[]) => PlanLayout {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  return (jsons) =>
    convertScans(jsons.map(parseCapturedRoom), {
      createId: idGenerator.createId,
      getSectionName: (label) => (isNamedSection(label) ? t(`scan.sections.${label}`) : null),
    });
}
