import { buildPlanCsv } from './planCsv';
import { buildPlanDxf } from './planDxf';
import { buildPlanSvg } from './planSvg';

/** The exports that are UTF-8 text, by file extension. */
export const TEXT_EXPORTS = {
  dxf: { mimeType: 'image/vnd.dxf', buildText: buildPlanDxf },
  svg: { mimeType: 'image/svg+xml', buildText: buildPlanSvg },
  csv: { mimeType: 'text/csv', buildText: buildPlanCsv },
};

export type TextExportFormat = keyof typeof TEXT_EXPORTS;
