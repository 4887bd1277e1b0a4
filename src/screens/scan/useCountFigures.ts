import { useTranslation } from 'react-i18next';

import type { RoomCounts } from '@/domain/scan/roomScanFlow';

export function useCountFigures({ wallCount, doorCount, windowCount }: RoomCounts) {
  const { t } = useTranslation();
  return [
    { value: String(wallCount), label: t('scan.room.counts.wall', { count: wallCount }) },
    { value: String(doorCount), label: t('scan.room.counts.door', { count: doorCount }) },
    { value: String(windowCount), label: t('scan.room.counts.window', { count: windowCount }) },
  ];
}
