import { scan } from './en/scan';

type SectionLabel = keyof typeof scan.sections;

/** RoomPlan also has the label `unidentified`, which names nothing. */
export function isNamedSection(label: string): label is SectionLabel {
  return Object.hasOwn(scan.sections, label);
}
