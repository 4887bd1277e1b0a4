import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  getSizeInUnit,
  getTrueSizeCm,
  modelSchema,
  type Model,
  type ModelEdits,
} from '@/domain/model/model';
import { parseScaleInput, type ScaleInput } from '@/domain/model/modelScale';
import { useLengthUnit } from '@/hooks/useLengthUnit';

const formSchema = modelSchema
  .pick({ name: true, categoryId: true, notes: true, fileUnit: true })
  .extend({
    /** The size field typed in last, or null while the scale is the saved one. */
    scaleInput: z.custom<ScaleInput | null>(),
  });

type FormValues = z.infer<typeof formSchema>;

export type ModelForm = ReturnType<typeof useModelForm>;

export function useModelForm(model: Model) {
  const { t } = useTranslation();
  const lengthUnit = useLengthUnit();
  const { name, categoryId, notes, fileUnit: savedFileUnit } = model;
  const savedValues = { name, categoryId, notes, fileUnit: savedFileUnit, scaleInput: null };
  const form = useForm<FormValues>({
    resolver: zodResolver(formSchema, {
      // `maxLength` limits both text fields, so a blank name is the only possible issue.
      error: () => t('models.edit.nameRequired'),
    }),
    mode: 'onTouched',
    // A change from another phone updates the fields that the user has not edited.
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  // Reading `dirtyFields` subscribes to it, which `keepDirtyValues` requires.
  const isDirty = Object.keys(formState.dirtyFields).length > 0;
  const [fileUnit, scaleInput] = useWatch({ control, name: ['fileUnit', 'scaleInput'] });

  const sizeCm = getSizeInUnit(model, fileUnit);
  const scaleResult = scaleInput ? parseScaleInput(scaleInput, sizeCm, lengthUnit) : model;
  const scale = 'scale' in scaleResult ? scaleResult.scale : model.scale;

  return {
    ...form,
    isDirty,
    scaleInput,
    scale,
    scaleError: 'error' in scaleResult ? scaleResult.error : null,
    /** The sides in the chosen file unit, without `scale`. */
    sizeCm,
    trueSizeCm: getTrueSizeCm({ ...sizeCm, scale }),
    getEdits: (values: FormValues): ModelEdits => ({
      name: values.name,
      categoryId: values.categoryId,
      notes: values.notes,
      fileUnit: values.fileUnit,
      scale,
    }),
    resetToSaved() {
      form.reset(savedValues, { keepDirtyValues: false });
    },
  };
}
