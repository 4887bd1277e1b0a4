import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatLength, formatLengthValue, parseLengthCm, type LengthUnit } from '@/domain/length';

export interface LengthSpec {
  name: string;
  label: string;
  valueCm: number;
  minCm: number;
  maxCm: number;
}

interface LengthProblem {
  field: LengthSpec;
  message: string;
}

type LengthTexts = Record<string, string>;

/** Applies the lengths, or returns why they do not work together. */
export type SubmitLengths = (readCm: (field: LengthSpec) => number) => LengthProblem | undefined;

export interface LengthForm {
  control: Control<LengthTexts>;
  unit: LengthUnit;
  submit: () => void;
}

export function useLengthForm(options: {
  fields: readonly LengthSpec[];
  unit: LengthUnit;
  onSubmit: SubmitLengths;
}): LengthForm {
  const { fields, unit, onSubmit } = options;
  const { t } = useTranslation();

  function findMessage(field: LengthSpec, text: string | undefined): string | undefined {
    const lengthCm = readLengthCm(field, text, unit);
    if (lengthCm === null) return t(`common.lengthUnreadable.${unit}`);
    const isInRange = lengthCm >= field.minCm && lengthCm <= field.maxCm;
    if (isInRange || lengthCm === field.valueCm) return undefined;
    const range = { min: formatLength(field.minCm, unit), max: formatLength(field.maxCm, unit) };
    return t('common.lengthOutOfRange', range);
  }

  const schema = z.record(z.string(), z.string()).superRefine((texts, context) => {
    for (const field of fields) {
      const message = findMessage(field, texts[field.name]);
      if (message !== undefined) context.addIssue({ code: 'custom', path: [field.name], message });
    }
  });
  const { control, handleSubmit, setError } = useForm<LengthTexts>({
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });

  const submit = handleSubmit((texts) => {
    const problem = onSubmit(
      (field) => readLengthCm(field, texts[field.name], unit) ?? field.valueCm,
    );
    if (problem) setError(problem.field.name, { message: problem.message });
  });
  return { control, unit, submit: () => void submit() };
}

/** A field shows a rounded length, so an untouched one keeps its exact value. */
function readLengthCm(field: LengthSpec, text: string | undefined, unit: LengthUnit) {
  const isUntouched = text === undefined || text === formatLengthValue(field.valueCm, unit);
  return isUntouched ? field.valueCm : parseLengthCm(text, unit);
}
