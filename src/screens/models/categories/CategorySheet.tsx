import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import {
  categorySchema,
  findCategoryByName,
  MAX_CATEGORY_NAME_LENGTH,
  suggestCategoryColor,
  type Category,
} from '@/domain/category/category';
import { useStores } from '@/hooks/useAppContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { ColorPicker } from './ColorPicker';
import { useSortedCategories } from './useSortedCategories';

const formSchema = categorySchema.pick({ name: true, color: true });

interface CategorySheetProps {
  /** Omit to create a category. */
  category?: Category;
  onCreate?: (categoryId: string) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function CategorySheet({ category, onCreate, onDelete, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { createCategory, updateCategory } = useStores().categories.getState();
  const categories = useSortedCategories();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: category?.name ?? '',
      color: category?.color ?? suggestCategoryColor(categories),
    },
  });

  const submit = handleSubmit(async (fields) => {
    const otherCategories = categories.filter(({ id }) => id !== category?.id);
    if (findCategoryByName(otherCategories, fields.name)) {
      setError('name', { type: 'taken' });
      return;
    }
    try {
      if (category) {
        await updateCategory(category.id, fields);
      } else {
        const categoryId = await createCategory(fields);
        onCreate?.(categoryId);
      }
      onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  const { name: nameError, root: saveError } = formState.errors;
  const nameErrorKey = nameError?.type === 'taken' ? 'nameTaken' : 'nameRequired';

  return (
    <Sheet
      title={t(category ? 'models.categories.edit' : 'models.categories.create')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('models.categories.save')}
            isLoading={formState.isSubmitting}
            onPress={() => void submit()}
          />
          {onDelete && (
            <Button label={t('models.categories.delete')} variant="danger" onPress={onDelete} />
          )}
        </>
      }
    >
      <Controller
        control={control}
        name="name"
        render={({ field }) => (
          <TextField
            label={t('models.categories.name')}
            placeholder={t('models.categories.namePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submit()}
            error={nameError && t(`models.categories.${nameErrorKey}`)}
            maxLength={MAX_CATEGORY_NAME_LENGTH}
            autoFocus={!category}
            returnKeyType="done"
          />
        )}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
      {saveError?.message !== undefined && <Notice tone="danger" message={saveError.message} />}
    </Sheet>
  );
}
