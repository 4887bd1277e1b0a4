import { useTranslation } from 'react-i18next';

import { formatLength, formatLengthValue, formatSize } from '@/domain/length';
import { formatRoomsArea } from '@/domain/roomPlan/drawing/annotations';
import type { SelectedItem } from '@/domain/roomPlan/edit/selection';
import { computeBounds } from '@/domain/roomPlan/geometry/bounds';
import { computePerimeterCm } from '@/domain/roomPlan/geometry/polygon';
import { findRoomLabel } from '@/domain/roomPlan/roomLabels';
import { CM2_PER_M2 } from '@/domain/roomPlan/rooms';
import { getWallLengthCm } from '@/domain/roomPlan/walls';

import { useObjectName } from '../drawing/useObjectName';
import { useEditorState } from './editorContext';

const MAX_RECTANGLE_DEFICIT_M2 = 0.02;

/** Returns the function that words an item of the plan as a name and its measurements. */
export function useItemText(): (item: SelectedItem) => { name: string; summary: string } {
  const { t } = useTranslation();
  const getObjectName = useObjectName();
  const unit = useEditorState((state) => state.unit);
  const roomLabels = useEditorState((state) => state.layout.roomLabels);
  const formatInUnit = (lengthCm: number) => formatLength(lengthCm, unit);

  return (item) => {
    switch (item.kind) {
      case 'wall': {
        const sizes = {
          length: formatInUnit(getWallLengthCm(item.wall)),
          height: formatInUnit(item.wall.heightCm),
        };
        return item.wall.kind === 'solid'
          ? { name: t('roomPlans.items.wall'), summary: t('roomPlans.items.wallSummary', sizes) }
          : {
              name: t('roomPlans.items.virtualWall'),
              summary: t('roomPlans.items.virtualSummary', sizes),
            };
      }
      case 'opening': {
        const { kind, widthCm, heightCm, sillHeightCm } = item.opening;
        const summary = t('roomPlans.items.openingSummary', {
          width: formatInUnit(widthCm),
          height: formatInUnit(heightCm),
        });
        const sill = formatInUnit(sillHeightCm);
        return {
          name: t(`roomPlans.items.${kind}`),
          summary:
            kind === 'window' ? t('roomPlans.items.sillSummary', { summary, sill }) : summary,
        };
      }
      case 'placement': {
        const { placement } = item;
        const rotation = `${Math.round(placement.rotationDeg) % 360}°`;
        return { name: placement.name, summary: `${formatSize(placement, unit)} · ${rotation}` };
      }
      case 'detectedObject':
        return {
          name: getObjectName(item.object),
          summary: t('roomPlans.items.detectedSummary', { size: formatSize(item.object, unit) }),
        };
      case 'corner':
        return {
          name: t('roomPlans.items.corner'),
          summary: t('roomPlans.items.cornerSummary', {
            x: formatInUnit(item.point.x),
            y: formatInUnit(item.point.y),
          }),
        };
      case 'room': {
        const { minX, minY, maxX, maxY } = computeBounds(item.room.shell);
        const boundsAreaM2 = ((maxX - minX) * (maxY - minY)) / CM2_PER_M2;
        const isRectangle = boundsAreaM2 - item.room.areaM2 < MAX_RECTANGLE_DEFICIT_M2;
        const size = `${formatLengthValue(maxX - minX, unit)} × ${formatInUnit(maxY - minY)}`;
        return {
          name: findRoomLabel(roomLabels, item.room)?.name ?? t('roomPlans.items.room'),
          summary: t(
            isRectangle ? 'roomPlans.items.rectangleSummary' : 'roomPlans.items.roomSummary',
            {
              size,
              area: formatRoomsArea([item.room], unit),
              perimeter: formatInUnit(computePerimeterCm(item.room.shell)),
            },
          ),
        };
      }
    }
  };
}
