import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import type { LengthUnit, SizeCm } from '@/domain/length';
import { MAX_MODEL_NAME_LENGTH, type Model } from '@/domain/model/model';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useCancellableJob } from '@/hooks/useCancellableJob';
import { TEMPORARY_DIRECTORY } from '@/services/fileStorage';

import { LengthFields } from '../forms/LengthFields';
import { useLengthForm } from '../forms/useLengthForm';

const SIDE_RANGE = { minCm: 1, maxCm: 2000 };

interface AddBoxSheetProps {
  unit: LengthUnit;
  onAdded: (model: Model) => void;
  onClose: () => void;
}

/** Saves a model that is a plain box of a typed size. */
export function AddBoxSheet({ unit, onAdded, onClose }: AddBoxSheetProps) {
  const { t } = useTranslation();
  const { fileStorage, idGenerator, modelEngine } = useServices();
  const { modelImporter } = useStores();
  const { runJob, isRunning, error } = useCancellableJob();
  const [name, setName] = useState('');

  const width = { name: 'width', label: t('common.width'), valueCm: 120, ...SIDE_RANGE };
  const depth = { name: 'depth', label: t('common.depth'), valueCm: 60, ...SIDE_RANGE };
  const height = { name: 'height', label: t('common.height'), valueCm: 75, ...SIDE_RANGE };
  const fields = [width, depth, height];

  function addBox(sizeCm: SizeCm) {
    runJob(async (options) => {
      const path = `${TEMPORARY_DIRECTORY}/${idGenerator.createId()}.glb`;
      await modelEngine.buildBoxModel({ sizeCm, format: 'glb', outputPath: path }, options);
      const model = await modelImporter.importFile(
        { path },
        { name: name.trim() || t('fit.box.tile'), source: 'import' },
        options,
      );
      await fileStorage.delete(path);
      onClose();
      onAdded(model);
    });
  }

  const form = useLengthForm({
    fields,
    unit,
    onSubmit(readCm) {
      if (!isRunning)
        addBox({ widthCm: readCm(width), depthCm: readCm(depth), heightCm: readCm(height) });
      return undefined;
    },
  });

  return (
    <Sheet
      title={t('fit.box.add')}
      message={t('fit.box.message')}
      onClose={onClose}
      footer={<Button label={t('fit.box.submit')} isLoading={isRunning} onPress={form.submit} />}
    >
      <TextField
        label={t('fit.box.name')}
        placeholder={t('fit.box.tile')}
        maxLength={MAX_MODEL_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <LengthFields form={form} fields={fields} />
      <ErrorNotice error={error} />
    </Sheet>
  );
}
