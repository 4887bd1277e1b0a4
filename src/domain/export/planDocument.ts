import type { LengthUnit } from '../length';
import type { DetectedObject, OpeningKind, PlanLayout } from '../roomPlan/roomPlan';

/** The words that exports print, in the user's language. */
interface PlanDocumentTexts {
  appName: string;
  columns: Record<
    | 'type'
    | 'name'
    | 'room'
    | 'count'
    | 'width'
    | 'depth'
    | 'height'
    | 'sill'
    | 'area'
    | 'perimeter'
    | 'note',
    string
  >;
  headings: Record<'rooms' | 'openings' | 'furniture', string>;
  titleBlock: Record<'project' | 'area' | 'scale' | 'date', string>;
  itemTypes: Record<'room' | 'furniture' | OpeningKind, string>;
  /** Says why an area is marked with `≈`. */
  approximateNote: string;
  printNote: string;
  getRoomName: (roomNumber: number) => string;
  getObjectName: (object: DetectedObject) => string;
}

/** What every export is made from. */
export interface PlanDocument {
  name: string;
  unit: LengthUnit;
  layout: PlanLayout;
  dateText: string;
  texts: PlanDocumentTexts;
}

/** Replaces line breaks and other control characters, which XML forbids and DXF reads as records. */
export function toSingleLine(text: string): string {
  return text.replace(/[\p{Cc}\u2028\u2029\ufffe\uffff]+/gu, ' ');
}
