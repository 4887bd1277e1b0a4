import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { renameRoom } from '@/domain/roomPlan/edit/roomEdits';
import { findRoomLabel } from '@/domain/roomPlan/roomLabels';
import { MAX_ROOM_NAME_LENGTH, type RoomPlan } from '@/domain/roomPlan/roomPlan';
import type { Room } from '@/domain/roomPlan/rooms';

import { AddBoxSheet } from '../../fit/AddBoxSheet';
import { NameSheet } from '../../forms/NameSheet';
import { RenamePlanSheet } from '../../forms/RenamePlanSheet';
import { ProjectShareSheet } from '../../share/ProjectShareSheet';
import { useEditorSession, useEditorState } from '../editorContext';
import { placeModel } from '../panel/trayController';
import { ItemsSheet } from './ItemsSheet';
import { MenuSheet } from './MenuSheet';
import { AddOpeningSheet, OpeningSizeSheet } from './OpeningSheets';
import { CeilingHeightSheet, NewWallSheet, WallSizeSheet } from './WallSheets';

const SUGGESTED_ROOMS = ['livingRoom', 'kitchen', 'bedroom', 'bathroom', 'hall', 'study'] as const;

export function EditorSheets({ plan }: { plan: RoomPlan }) {
  const session = useEditorSession();
  const { ui, closeSheet } = session;
  const sheet = useStore(ui, (state) => state.sheet);
  const item = useEditorState((state) => state.selectedItem);

  switch (sheet) {
    case null:
      return null;
    case 'menu':
      return <MenuSheet planName={plan.name} />;
    case 'items':
      return <ItemsSheet />;
    case 'share':
      return <ProjectShareSheet plan={plan} onClose={closeSheet} />;
    case 'addBox':
      return (
        <AddBoxSheet
          unit={plan.unit}
          onAdded={(model) => placeModel(session, model)}
          onClose={closeSheet}
        />
      );
    case 'renamePlan':
      return <RenamePlanSheet plan={plan} onClose={closeSheet} />;
    case 'ceilingHeight':
      return <CeilingHeightSheet />;
    case 'newWall':
      return <NewWallSheet />;
    case 'wallSize':
      return item?.kind === 'wall' && <WallSizeSheet wall={item.wall} />;
    case 'addOpening':
      return item?.kind === 'wall' && <AddOpeningSheet wall={item.wall} />;
    case 'openingSize':
      return (
        item?.kind === 'opening' && <OpeningSizeSheet opening={item.opening} wall={item.wall} />
      );
    case 'roomName':
      return item?.kind === 'room' && <RoomNameSheet room={item.room} />;
  }
}

function RoomNameSheet({ room }: { room: Room }) {
  const { t } = useTranslation();
  const { editor, createId, closeSheet } = useEditorSession();
  const layout = useEditorState((state) => state.layout);
  return (
    <NameSheet
      title={t('roomPlans.sheets.roomName')}
      initialName={findRoomLabel(layout.roomLabels, room)?.name ?? ''}
      maxLength={MAX_ROOM_NAME_LENGTH}
      suggestions={SUGGESTED_ROOMS.map((name) => t(`roomPlans.sheets.roomNames.${name}`))}
      onSave={(name) => {
        editor.getState().commit(renameRoom(layout, room, { id: createId(), name }));
      }}
      onClose={closeSheet}
    />
  );
}
