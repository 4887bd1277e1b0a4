import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { getSizeInUnit, MAX_MODEL_NAME_LENGTH, MAX_MODEL_NOTES_LENGTH } from '@/domain/model/model';
import type { ModelUnit } from '@/domain/modelFile/modelUnit';
import { CATEGORY_COLOR_VALUES } from '@/theme/categoryColors';

import { CategorySheet } from '../categories/CategorySheet';
import { useSortedCategories } from '../categories/useSortedCategories';
import { UnitOptions } from '../UnitOptions';
import { SizeFields } from './SizeFields';
import type { ModelForm } from './useModelForm';

export function ModelEditFields({ form }: { form: ModelForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const notes = useWatch({ control, name: 'notes' });

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('models.edit.name')}
        maxLength={MAX_MODEL_NAME_LENGTH}
        returnKeyType="done"
      />
      <CategoryField form={form} />
      <SizeFields form={form} />
      <FileUnitField form={form} />
      <FormField
        control={control}
        name="notes"
        label={t('models.edit.notes')}
        hint={t('models.edit.notesCount', {
          length: notes.length,
          maxLength: MAX_MODEL_NOTES_LENGTH,
        })}
        maxLength={MAX_MODEL_NOTES_LENGTH}
        multiline
      />
    </>
  );
}

function CategoryField({ form }: { form: ModelForm }) {
  const { t } = useTranslation();
  const categories = useSortedCategories();
  const { field } = useController({ control: form.control, name: 'categoryId' });
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Section title={t('models.edit.category')}>
      <ChipGroup>
        <Chip
          label={t('models.edit.noCategory')}
          isSelected={!categories.some(({ id }) => id === field.value)}
          onPress={() => {
            field.onChange(null);
          }}
        />
        {categories.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            dotColor={CATEGORY_COLOR_VALUES[color]}
            isSelected={id === field.value}
            onPress={() => {
              field.onChange(id);
            }}
          />
        ))}
        <Chip
          label={t('models.categories.create')}
          icon={Plus}
          onPress={() => {
            setIsCreating(true);
          }}
        />
      </ChipGroup>
      {isCreating && (
        <CategorySheet
          onCreate={field.onChange}
          onClose={() => {
            setIsCreating(false);
          }}
        />
      )}
    </Section>
  );
}

function FileUnitField({ form }: { form: ModelForm }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'fileUnit' });
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseUnit(fileUnit: ModelUnit) {
    setIsChoosing(false);
    if (fileUnit === field.value) return;
    field.onChange(fileUnit);
    // The listed sizes exclude the scale, which often only compensated for the wrong unit.
    form.setValue('scaleInput', { field: 'percent', text: '100' }, { shouldDirty: true });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Ruler}
          label={t('models.edit.fileUnit')}
          description={t(`models.unit.names.${field.value}`)}
          onPress={() => {
            setIsChoosing(true);
          }}
        />
      </ListGroup>
      <Sheet
        isVisible={isChoosing}
        title={t('models.unit.title')}
        message={t('models.unit.change')}
        onClose={() => {
          setIsChoosing(false);
        }}
      >
        <UnitOptions
          sizeCm={getSizeInUnit({ ...form.sizeCm, fileUnit: field.value }, 'm')}
          currentUnit={field.value}
          onChoose={chooseUnit}
        />
      </Sheet>
    </>
  );
}
