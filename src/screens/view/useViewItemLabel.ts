import { useTranslation } from 'react-i18next';

import type { ViewItem } from '@/domain/viewItem/viewItem';
import { formatViewItemSize } from '@/domain/viewItem/viewItemSize';
import { useLengthUnit } from '@/hooks/useLengthUnit';

/** A View item has no name, so its mode and size identify it: `Rug, 200 × 300 cm`. */
export function useViewItemLabel(): (item: ViewItem) => string {
  const { t } = useTranslation();
  const unit = useLengthUnit();
  return (item) =>
    t('view.itemLabel', {
      mode: t(`view.modes.${item.mode}`),
      size: formatViewItemSize(item.mode, item, unit),
    });
}
