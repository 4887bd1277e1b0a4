import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { CM_PER_FOOT, type LengthUnit } from '@/domain/length';
import { MAX_WALL_LENGTH_CM, MIN_WALL_LENGTH_CM } from '@/domain/roomPlan/edit/limits';
import type { Point } from '@/domain/roomPlan/geometry/point';
import {
  DEFAULT_WALL_HEIGHT_CM,
  MAX_PLAN_NAME_LENGTH,
  type RoomPlan,
} from '@/domain/roomPlan/roomPlan';
import { computeAreaM2 } from '@/domain/roomPlan/rooms';
import {
  createOutlineLayout,
  getLShapeOutline,
  getRectangleOutline,
} from '@/domain/roomPlan/templates';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';

import { LengthFields } from '../forms/LengthFields';
import { useLengthForm, type LengthSpec } from '../forms/useLengthForm';
import { ShapePicker, type PlanShapeName } from './ShapePicker';

/** The suggested sizes are multiples of this, so that they are round in either unit. */
const SIZE_MODULE_CM: Record<LengthUnit, number> = { cm: 100, in: 3 * CM_PER_FOOT };

export type CreatedPlan = Pick<RoomPlan, 'id' | 'areaM2'>;

interface NewPlanSheetProps {
  initialShape?: PlanShapeName;
  onCreated: (plan: CreatedPlan) => void;
  onClose: () => void;
}

export function NewPlanSheet({ initialShape = 'blank', onCreated, onClose }: NewPlanSheetProps) {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const { roomPlans } = useStores();
  const unit = useLengthUnit();
  const [shape, setShape] = useState(initialShape);
  const [name, setName] = useState('');
  const [defaultName] = useState(() =>
    t('roomPlans.create.defaultName', { number: roomPlans.getState().records.size + 1 }),
  );

  const creation = useMutation({
    async mutationFn(outline: Point[]) {
      const layout = createOutlineLayout(outline, DEFAULT_WALL_HEIGHT_CM, idGenerator.createId);
      const plan = {
        ...layout,
        id: idGenerator.createId(),
        name: name.trim() || defaultName,
        unit,
        areaM2: computeAreaM2(layout),
      };
      await roomPlans.getState().saveRoomPlan(plan);
      return plan;
    },
    onSuccess(plan) {
      onClose();
      onCreated(plan);
    },
  });

  const createField = (fieldName: string, label: string, moduleCount: number): LengthSpec => ({
    name: fieldName,
    label,
    valueCm: moduleCount * SIZE_MODULE_CM[unit],
    minCm: MIN_WALL_LENGTH_CM,
    maxCm: MAX_WALL_LENGTH_CM,
  });
  const width = createField('width', t('common.width'), 4);
  const depth = createField('depth', t('common.depth'), 5);
  const cutoutWidth = createField('cutoutWidth', t('roomPlans.create.cutoutWidth'), 1.5);
  const cutoutDepth = createField('cutoutDepth', t('roomPlans.create.cutoutDepth'), 2);
  const fields = {
    blank: [],
    rectangle: [width, depth],
    lShape: [width, depth, cutoutWidth, cutoutDepth],
  }[shape];

  const form = useLengthForm({
    fields,
    unit,
    onSubmit(readCm) {
      if (creation.isPending) return undefined;
      const size = { widthCm: readCm(width), depthCm: readCm(depth) };
      if (shape !== 'lShape') {
        creation.mutate(shape === 'blank' ? [] : getRectangleOutline(size));
        return undefined;
      }
      const cutout = { widthCm: readCm(cutoutWidth), depthCm: readCm(cutoutDepth) };
      const message = t('roomPlans.create.cutoutTooLarge');
      if (cutout.widthCm > size.widthCm - MIN_WALL_LENGTH_CM)
        return { field: cutoutWidth, message };
      if (cutout.depthCm > size.depthCm - MIN_WALL_LENGTH_CM)
        return { field: cutoutDepth, message };
      creation.mutate(getLShapeOutline(size, cutout));
      return undefined;
    },
  });

  return (
    <Sheet
      title={t('roomPlans.create.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('roomPlans.create.submit')}
          isLoading={creation.isPending}
          onPress={form.submit}
        />
      }
    >
      <TextField
        label={t('roomPlans.name')}
        value={name}
        placeholder={defaultName}
        maxLength={MAX_PLAN_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={setName}
      />
      <ShapePicker value={shape} onChange={setShape} />
      {shape === 'blank' ? (
        <Text color="textSecondary">{t('roomPlans.create.blankHint')}</Text>
      ) : (
        <LengthFields form={form} fields={fields} />
      )}
      <ErrorNotice error={creation.error} />
    </Sheet>
  );
}
