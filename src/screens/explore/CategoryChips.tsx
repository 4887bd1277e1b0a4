import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { SAMPLE_CATEGORIES, type SampleCategory } from '@/domain/sample/sample';

interface CategoryChipsProps {
  selectedCategory: SampleCategory | null;
  onSelect: (category: SampleCategory | null) => void;
}

export function CategoryChips({ selectedCategory, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {[null, ...SAMPLE_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          label={category ? t(`explore.categories.${category}`) : t('explore.allCategories')}
          isSelected={category === selectedCategory}
          onPress={() => {
            onSelect(category);
          }}
        />
      ))}
    </ChipRow>
  );
}
