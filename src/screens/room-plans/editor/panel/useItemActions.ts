import type { LucideIcon } from 'lucide-react-native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Copy from 'lucide-react-native/icons/copy';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FlipHorizontal from 'lucide-react-native/icons/flip-horizontal-2';
import FlipVertical from 'lucide-react-native/icons/flip-vertical-2';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler-dimension-line';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { flipDoorSwing } from '@/domain/roomPlan/edit/openingEdits';
import { duplicatePlacement, setPlacementPose } from '@/domain/roomPlan/edit/placementEdits';
import { deleteItem, type ItemKind } from '@/domain/roomPlan/edit/planTargets';
import type { SelectedItem } from '@/domain/roomPlan/edit/selection';
import { findPoseAgainstWall } from '@/domain/roomPlan/edit/snapPlacement';
import { splitWall, updateWalls } from '@/domain/roomPlan/edit/wallEdits';
import { isHingedDoor } from '@/domain/roomPlan/openings';
import type { Opening, Placement, Wall } from '@/domain/roomPlan/roomPlan';
import { useToast } from '@/hooks/useToast';
import type { roomPlans } from '@/i18n/en/roomPlans';

import { useEditorSession, useEditorState } from '../editorContext';
import type { ToolButtonProps } from '../ToolButton';

/** Returns the buttons for `item`. Each edit is one undo step, so none asks for confirmation. */
export function useItemActions(item: SelectedItem, startMoving: () => void): ToolButtonProps[] {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  const { editor, openSheet, createId } = useEditorSession();
  const layout = useEditorState((state) => state.layout);
  const { commit, setTool } = editor.getState();

  function createAction(
    name: keyof typeof roomPlans.actions,
    icon: LucideIcon,
    onPress: () => void,
  ): ToolButtonProps {
    return { icon, label: t(`roomPlans.actions.${name}`), variant: 'raised', onPress };
  }

  function createDeleteAction(kind: ItemKind, id: string): ToolButtonProps {
    const onPress = () => {
      commit(deleteItem(layout, kind, id), null);
    };
    return { icon: Trash, label: t('common.delete'), variant: 'danger', onPress };
  }

  const moveAction = createAction('move', Move, startMoving);

  function listWallActions({ id, kind }: Wall): ToolButtonProps[] {
    const split = () => {
      const nextLayout = splitWall(layout, id, createId());
      if (nextLayout === layout) showInfo(t('roomPlans.editor.cannotSplit'));
      else commit(nextLayout);
    };
    return [
      createAction('size', Ruler, () => {
        openSheet('wallSize');
      }),
      moveAction,
      createAction('split', Scissors, split),
      kind === 'solid'
        ? createAction('addOpening', DoorOpen, () => {
            openSheet('addOpening');
          })
        : createAction('makeSolid', BrickWall, () => {
            commit(updateWalls(layout, [id], { kind: 'solid' }));
          }),
      createDeleteAction('wall', id),
    ];
  }

  function listOpeningActions(opening: Opening): ToolButtonProps[] {
    const { id } = opening;
    const doorActions = [
      createAction('flipSide', FlipVertical, () => {
        commit(flipDoorSwing(layout, id, 'side'));
      }),
      createAction('flipHinge', FlipHorizontal, () => {
        commit(flipDoorSwing(layout, id, 'hinge'));
      }),
    ];
    return [
      createAction('size', Ruler, () => {
        openSheet('openingSize');
      }),
      moveAction,
      ...(isHingedDoor({ opening }) ? doorActions : []),
      createDeleteAction('opening', id),
    ];
  }

  function listPlacementActions(placement: Placement): ToolButtonProps[] {
    const { id, rotationDeg } = placement;
    const wallPose = findPoseAgainstWall(placement, layout.walls);
    const duplicate = () => {
      const copyId = createId();
      commit(duplicatePlacement(layout, id, copyId), { kind: 'placement', id: copyId });
    };
    return [
      createAction('rotate', RotateCw, () => {
        commit(setPlacementPose(layout, id, { rotationDeg: rotationDeg + 90 }));
      }),
      moveAction,
      ...(wallPose
        ? [
            createAction('toWall', ArrowUpToLine, () => {
              commit(setPlacementPose(layout, id, wallPose));
            }),
          ]
        : []),
      createAction('duplicate', Copy, duplicate),
      createDeleteAction('placement', id),
    ];
  }

  switch (item.kind) {
    case 'wall':
      return listWallActions(item.wall);
    case 'opening':
      return listOpeningActions(item.opening);
    case 'placement':
      return listPlacementActions(item.placement);
    case 'detectedObject':
      return [createDeleteAction('detectedObject', item.object.id)];
    case 'corner':
      return [
        moveAction,
        createAction('drawFromCorner', BrickWall, () => {
          setTool('wall', item.point);
        }),
      ];
    case 'room':
      return [
        createAction('rename', Pencil, () => {
          openSheet('roomName');
        }),
      ];
  }
}
