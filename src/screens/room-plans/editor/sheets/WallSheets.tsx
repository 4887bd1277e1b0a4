import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import { CM_PER_FOOT } from '@/domain/length';
import {
  MAX_WALL_HEIGHT_CM,
  MAX_WALL_LENGTH_CM,
  MIN_WALL_HEIGHT_CM,
  MIN_WALL_LENGTH_CM,
} from '@/domain/roomPlan/edit/limits';
import { setWallLength } from '@/domain/roomPlan/edit/moveWalls';
import { addWall, updateWalls } from '@/domain/roomPlan/edit/wallEdits';
import { getRightNormal, offsetPoint } from '@/domain/roomPlan/geometry/point';
import { DEFAULT_WALL_HEIGHT_CM, type Wall } from '@/domain/roomPlan/roomPlan';
import { getWallLengthCm, getWallLine, getWallSegment } from '@/domain/roomPlan/walls';
import { commitNewWall } from '@/stores/planEditor/drafts';

import {
  DIRECTION_NAMES,
  DIRECTIONS,
  getNearestDirectionName,
  type DirectionName,
} from '../directions';
import { useEditorSession, useEditorState } from '../editorContext';
import { LengthSheet } from './LengthSheet';

const LENGTH_FIELD = { name: 'length', minCm: MIN_WALL_LENGTH_CM, maxCm: MAX_WALL_LENGTH_CM };
const HEIGHT_FIELD = { name: 'height', minCm: MIN_WALL_HEIGHT_CM, maxCm: MAX_WALL_HEIGHT_CM };
const SUGGESTED_LENGTHS_CM = { cm: 300, in: 10 * CM_PER_FOOT };

export function WallSizeSheet({ wall }: { wall: Wall }) {
  const { t } = useTranslation();
  const { editor } = useEditorSession();
  const length = {
    ...LENGTH_FIELD,
    label: t('roomPlans.sheets.length'),
    valueCm: getWallLengthCm(wall),
  };
  const height = {
    ...HEIGHT_FIELD,
    label: t('roomPlans.sheets.wallHeight'),
    valueCm: wall.heightCm,
  };

  return (
    <LengthSheet
      title={t('roomPlans.sheets.wallTitle')}
      message={t('roomPlans.sheets.wallMessage')}
      fields={[length, height]}
      onSubmit={(readCm) => {
        const { layout, commit } = editor.getState();
        const resized = setWallLength(layout, wall.id, readCm(length));
        if (!resized) return { field: length, message: t('roomPlans.sheets.lengthConflict') };
        commit(updateWalls(resized, [wall.id], { heightCm: readCm(height) }));
        return undefined;
      }}
    />
  );
}

export function CeilingHeightSheet() {
  const { t } = useTranslation();
  const { editor } = useEditorSession();
  const layout = useEditorState((state) => state.layout);
  const valueCm = layout.walls[0]?.heightCm ?? DEFAULT_WALL_HEIGHT_CM;
  const height = { ...HEIGHT_FIELD, label: t('roomPlans.sheets.wallHeight'), valueCm };

  return (
    <LengthSheet
      title={t('roomPlans.menu.ceilingHeight')}
      fields={[height]}
      onSubmit={(readCm) => {
        const wallIds = layout.walls.map((wall) => wall.id);
        editor.getState().commit(updateWalls(layout, wallIds, { heightCm: readCm(height) }));
        return undefined;
      }}
    />
  );
}

export function NewWallSheet() {
  const { t } = useTranslation();
  const session = useEditorSession();
  const layout = useEditorState((state) => state.layout);
  const unit = useEditorState((state) => state.unit);
  const wallAnchor = useEditorState((state) => state.wallAnchor);
  const lastWall = layout.walls.at(-1);
  const [direction, setDirection] = useState(() => suggestDirection(lastWall));
  const length = {
    ...LENGTH_FIELD,
    label: t('roomPlans.sheets.length'),
    valueCm: SUGGESTED_LENGTHS_CM[unit],
  };

  return (
    <LengthSheet
      title={t('roomPlans.sheets.newWallTitle')}
      message={lastWall && !wallAnchor ? t('roomPlans.sheets.newWallMessage') : undefined}
      submitLabel={t('roomPlans.sheets.addWall')}
      fields={[length]}
      onSubmit={(readCm) => {
        const start = wallAnchor ?? (lastWall ? getWallSegment(lastWall).end : { x: 0, y: 0 });
        const end = offsetPoint(start, DIRECTIONS[direction].vector, readCm(length));
        const nextLayout = addWall(layout, session.createId(), { start, end });
        if (nextLayout === layout)
          return { field: length, message: t('roomPlans.sheets.wallExists') };
        commitNewWall(session, nextLayout, end);
        session.viewports.getState().fitLayout(nextLayout);
        return undefined;
      }}
    >
      <SegmentedControl
        label={t('roomPlans.sheets.direction')}
        options={DIRECTION_NAMES.map((value) => ({
          value,
          icon: DIRECTIONS[value].icon,
          label: t(`roomPlans.sheets.directions.${value}`),
        }))}
        value={direction}
        onChange={setDirection}
      />
    </LengthSheet>
  );
}

/** People measure their way around a room, so the next wall most often turns the same way. */
function suggestDirection(lastWall: Wall | undefined): DirectionName {
  if (!lastWall) return 'right';
  return getNearestDirectionName(getRightNormal(getWallLine(lastWall).direction));
}
