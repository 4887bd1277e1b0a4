import DoorOpen from 'lucide-react-native/icons/door-open';
import Grid from 'lucide-react-native/icons/grid-2x2';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { formatLength } from '@/domain/length';
import { MIN_OPENING_SIZE_CM } from '@/domain/roomPlan/edit/limits';
import { addOpening, findFreeSpans, updateOpening } from '@/domain/roomPlan/edit/openingEdits';
import type { WallOpening } from '@/domain/roomPlan/openings';
import type { OpeningKind, Wall } from '@/domain/roomPlan/roomPlan';
import { getWallLengthCm, getWallLine } from '@/domain/roomPlan/walls';
import { useToast } from '@/hooks/useToast';

import type { SubmitLengths } from '../../forms/useLengthForm';
import { useEditorSession, useEditorState } from '../editorContext';
import { LengthSheet } from './LengthSheet';

/** Lengths are shown to a tenth of an inch, so what the user retypes can be off by this much. */
const ROUNDING_CM = 0.13;
const OPENING_KINDS = [
  { kind: 'door', icon: DoorOpen },
  { kind: 'window', icon: Grid },
  { kind: 'passage', icon: RectangleVertical },
] as const;

export function AddOpeningSheet({ wall }: { wall: Wall }) {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  const { editor, createId, closeSheet } = useEditorSession();

  function add(kind: OpeningKind) {
    const { layout, commit } = editor.getState();
    const id = createId();
    const nextLayout = addOpening(layout, {
      id,
      kind,
      wallId: wall.id,
      centerCm: getWallLengthCm(wall) / 2,
    });
    if (nextLayout === layout) showInfo(t('roomPlans.editor.wallFull'));
    else commit(nextLayout, { kind: 'opening', id });
  }

  return (
    <ActionSheet
      title={t('roomPlans.sheets.addOpening')}
      onClose={closeSheet}
      actions={OPENING_KINDS.map(({ kind, icon }) => ({
        icon,
        label: t(`roomPlans.items.${kind}`),
        onPress: () => {
          add(kind);
        },
      }))}
    />
  );
}

export function OpeningSizeSheet({ opening, wall }: WallOpening) {
  const { t } = useTranslation();
  const { editor } = useEditorSession();
  const unit = useEditorState((state) => state.unit);
  const wallLengthCm = getWallLengthCm(wall);

  // A wall's own direction is invisible, so the position is measured from its left or top end.
  const { x, y } = getWallLine(wall).direction;
  const isHorizontal = Math.abs(x) >= Math.abs(y);
  const isReversed = (isHorizontal ? x : y) < 0;
  const mirrorOffset = (offsetCm: number, widthCm: number) =>
    isReversed ? wallLengthCm - offsetCm - widthCm : offsetCm;

  const alongWall = { minCm: MIN_OPENING_SIZE_CM, maxCm: wallLengthCm };
  const upWall = { minCm: MIN_OPENING_SIZE_CM, maxCm: wall.heightCm };
  const width = { ...alongWall, name: 'width', label: t('common.width'), valueCm: opening.widthCm };
  const height = {
    ...upWall,
    name: 'height',
    label: t('common.height'),
    valueCm: opening.heightCm,
  };
  const sill = {
    ...upWall,
    minCm: 0,
    name: 'sill',
    label: t('roomPlans.sheets.sill'),
    valueCm: opening.sillHeightCm,
  };
  const position = {
    ...alongWall,
    minCm: 0,
    name: 'position',
    label: t(isHorizontal ? 'roomPlans.sheets.fromLeft' : 'roomPlans.sheets.fromTop'),
    valueCm: mirrorOffset(opening.offsetCm, opening.widthCm),
  };

  const submit: SubmitLengths = (readCm) => {
    const { layout, commit } = editor.getState();
    const widthCm = readCm(width);
    const offsetCm = mirrorOffset(readCm(position), widthCm);
    if (readCm(position) + widthCm > wallLengthCm + ROUNDING_CM) {
      return {
        field: position,
        message: t('roomPlans.sheets.openingTooFar', { length: formatLength(wallLengthCm, unit) }),
      };
    }
    const isFree = findFreeSpans(layout, wall, opening.id).some(
      ({ startCm, endCm }) =>
        offsetCm >= startCm - ROUNDING_CM && offsetCm + widthCm <= endCm + ROUNDING_CM,
    );
    if (!isFree) return { field: position, message: t('roomPlans.sheets.openingOverlaps') };
    if (readCm(sill) + readCm(height) > wall.heightCm + ROUNDING_CM) {
      return {
        field: height,
        message: t('roomPlans.sheets.openingTooHigh', {
          height: formatLength(wall.heightCm, unit),
        }),
      };
    }
    commit(
      updateOpening(layout, opening.id, {
        widthCm,
        offsetCm,
        heightCm: readCm(height),
        sillHeightCm: readCm(sill),
      }),
    );
    return undefined;
  };

  return (
    <LengthSheet
      title={t(`roomPlans.items.${opening.kind}`)}
      fields={
        opening.kind === 'window' ? [width, height, position, sill] : [width, height, position]
      }
      onSubmit={submit}
    />
  );
}
