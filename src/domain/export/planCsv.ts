import { unparse } from 'papaparse';

import { convertAreaFromM2, formatLengthValue, AREA_UNITS } from '../length';
import type { PlanDocument } from './planDocument';
import { buildSchedules } from './schedules';

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;

type Row = Partial<Record<keyof PlanDocument['texts']['columns'], string | number>>;

/** Returns one table of the rooms, openings and furniture, with numbers in the plan's unit. */
export function buildPlanCsv(document: PlanDocument): string {
  const { unit, texts } = document;
  const { rooms, openings, furniture } = buildSchedules(document);
  const formatValue = (lengthCm: number) => formatLengthValue(lengthCm, unit);

  const rows: Row[] = [
    ...rooms.map(({ name, room, perimeterCm, heightCm }) => ({
      type: texts.itemTypes.room,
      name,
      height: formatValue(heightCm),
      perimeter: formatValue(perimeterCm),
      area: convertAreaFromM2(room.areaM2, unit).toFixed(2),
      note: room.isApproximate ? texts.approximateNote : '',
    })),
    ...openings.map(({ kind, roomName, widthCm, heightCm, sillHeightCm }) => ({
      type: texts.itemTypes[kind],
      room: roomName,
      count: 1,
      width: formatValue(widthCm),
      height: formatValue(heightCm),
      sill: formatValue(sillHeightCm),
    })),
    ...furniture.map(({ name, roomName, count, widthCm, depthCm, heightCm }) => ({
      type: texts.itemTypes.furniture,
      name,
      room: roomName,
      count,
      width: formatValue(widthCm),
      depth: formatValue(depthCm),
      height: formatValue(heightCm),
    })),
  ];

  const columns: { key: keyof Row; unit?: string }[] = [
    { key: 'type' },
    { key: 'name' },
    { key: 'room' },
    { key: 'count' },
    { key: 'width', unit },
    { key: 'depth', unit },
    { key: 'height', unit },
    { key: 'sill', unit },
    { key: 'perimeter', unit },
    { key: 'area', unit: AREA_UNITS[unit] },
    { key: 'note' },
  ];
  const table = {
    fields: columns.map(
      (column) => texts.columns[column.key] + (column.unit ? ` (${column.unit})` : ''),
    ),
    data: rows.map((row) => columns.map(({ key }) => row[key] ?? '')),
  };
  return BYTE_ORDER_MARK + unparse(table, { escapeFormulae: FORMULA_START });
}
