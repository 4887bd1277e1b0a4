import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { ItemKind, PlanTarget } from '@/domain/roomPlan/edit/planTargets';
import { isSameCorner } from '@/domain/roomPlan/edit/reshapeWalls';
import { resolveTarget } from '@/domain/roomPlan/edit/selection';
import { getDirection, getRightNormal } from '@/domain/roomPlan/geometry/point';
import { findRoomCenter } from '@/domain/roomPlan/roomLabels';
import type { PlanLayout, Wall } from '@/domain/roomPlan/roomPlan';
import type { Room } from '@/domain/roomPlan/rooms';
import { getWallEnds } from '@/domain/roomPlan/walls';

import { getNearestDirectionName } from '../directions';
import { useEditorSession, useEditorState } from '../editorContext';
import { useItemText } from '../useItemText';

const GROUPS = ['walls', 'openings', 'furniture', 'rooms', 'corners'] as const;

type Group = (typeof GROUPS)[number];

/** Selects anything in the plan without touching the drawing. */
export function ItemsSheet() {
  const { t } = useTranslation();
  const { editor, closeSheet } = useEditorSession();
  const layout = useEditorState((state) => state.layout);
  const { rooms, edges } = useEditorState((state) => state.topology);
  const getItemText = useItemText();
  const [group, setGroup] = useState<Group>('walls');

  /** Says which side of which room `wall` is, for someone who cannot see the drawing. */
  function describePosition(wall: Wall): string[] {
    const edge = edges.find((candidate) => candidate.wall.id === wall.id);
    const room = edge?.rightRoom ?? edge?.leftRoom;
    if (!edge || !room) return [];
    const [start, end] = edge.rightRoom ? [edge.end, edge.start] : [edge.start, edge.end];
    const side = getNearestDirectionName(getRightNormal(getDirection(start, end)));
    return [
      t(`roomPlans.items.wallSides.${side}`, { room: getItemText({ kind: 'room', room }).name }),
    ];
  }

  const rows = listTargets(group, layout, rooms).flatMap((target) => {
    const item = resolveTarget(layout, rooms, target);
    if (!item) return [];
    const { name, summary } = getItemText(item);
    const position = 'wall' in item ? describePosition(item.wall) : [];
    return { target, name, summary: [...position, summary].join(' · ') };
  });

  return (
    <Sheet title={t('roomPlans.menu.items')} onClose={closeSheet}>
      <ChipRow>
        {GROUPS.map((name) => (
          <Chip
            key={name}
            label={t(`roomPlans.items.groups.${name}`)}
            isSelected={name === group}
            onPress={() => {
              setGroup(name);
            }}
          />
        ))}
      </ChipRow>
      {rows.length === 0 ? (
        <Text color="textSecondary">{t('roomPlans.items.empty')}</Text>
      ) : (
        <ListGroup>
          {rows.map((row, index) => {
            const namesakes = rows.filter(({ name }) => name === row.name);
            const number = namesakes.indexOf(row) + 1;
            return (
              <ListRow
                key={index}
                label={
                  namesakes.length > 1
                    ? t('roomPlans.items.numbered', { name: row.name, number })
                    : row.name
                }
                description={row.summary}
                onPress={() => {
                  closeSheet();
                  editor.getState().select(row.target);
                }}
              />
            );
          })}
        </ListGroup>
      )}
    </Sheet>
  );
}

function listTargets(group: Group, layout: PlanLayout, rooms: readonly Room[]): PlanTarget[] {
  const listItems = (kind: ItemKind, items: readonly { id: string }[]) =>
    items.map(({ id }) => ({ kind, id }));
  switch (group) {
    case 'walls':
      return listItems('wall', layout.walls);
    case 'openings':
      return listItems('opening', layout.openings);
    case 'furniture':
      return [
        ...listItems('placement', layout.placements),
        ...listItems('detectedObject', layout.detectedObjects),
      ];
    case 'rooms':
      return rooms.map((room) => ({ kind: 'room', point: findRoomCenter(room) }));
    case 'corners':
      return layout.walls
        .flatMap(getWallEnds)
        .filter((end, index, ends) => ends.findIndex((other) => isSameCorner(end, other)) === index)
        .map((point) => ({ kind: 'corner', point }));
  }
}
