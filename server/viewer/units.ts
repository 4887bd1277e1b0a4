import { getData } from './dom';

const CM_PER_INCH = 2.54;
const INCH_REGIONS = new Set(['US', 'LR', 'MM']);

/** Shows every `[data-cm]` length in the selected unit, which starts as the visitor's own. */
export function initializeUnits(): void {
  const inputs = document.querySelectorAll<HTMLInputElement>('input[name="unit"]');
  const initialUnit = INCH_REGIONS.has(navigator.language.split('-')[1] ?? '') ? 'in' : 'cm';
  for (const input of inputs) {
    input.checked = input.value === initialUnit;
    input.addEventListener('change', () => renderLengths(input.value));
  }
  renderLengths(initialUnit);
}

function renderLengths(unit: string): void {
  const formatter = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });
  for (const element of document.querySelectorAll<HTMLElement>('[data-cm]')) {
    const length = Number(getData(element, 'cm')) / (unit === 'in' ? CM_PER_INCH : 1);
    element.textContent = `${formatter.format(length)} ${unit}`;
  }
}
