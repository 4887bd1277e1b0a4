import Eraser from 'lucide-react-native/icons/eraser';
import List from 'lucide-react-native/icons/list';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { deleteWall } from '@/domain/roomPlan/edit/wallEdits';
import type { PlanLayout } from '@/domain/roomPlan/roomPlan';

import { useEditorSession, useEditorState } from '../editorContext';

const UNITS = ['cm', 'in'] as const;

export function MenuSheet({ planName }: { planName: string }) {
  const { t } = useTranslation();
  const { editor, openSheet, closeSheet } = useEditorSession();
  const layout = useEditorState((state) => state.layout);
  const unit = useEditorState((state) => state.unit);
  const virtualWallIds = layout.walls.filter(({ kind }) => kind === 'virtual').map(({ id }) => id);

  function commitAndClose(nextLayout: PlanLayout) {
    closeSheet();
    editor.getState().commit(nextLayout);
  }

  return (
    <Sheet title={planName} onClose={closeSheet}>
      <SegmentedControl
        label={t('roomPlans.menu.units')}
        options={UNITS.map((value) => ({ value, label: t(`roomPlans.menu.unitNames.${value}`) }))}
        value={unit}
        onChange={editor.getState().setUnit}
      />
      <ListGroup>
        <ListRow
          icon={Pencil}
          label={t('roomPlans.renamePlan')}
          onPress={() => {
            openSheet('renamePlan');
          }}
        />
        <ListRow
          icon={List}
          label={t('roomPlans.menu.items')}
          onPress={() => {
            openSheet('items');
          }}
        />
        {layout.walls.length > 0 && (
          <ListRow
            icon={MoveVertical}
            label={t('roomPlans.menu.ceilingHeight')}
            onPress={() => {
              openSheet('ceilingHeight');
            }}
          />
        )}
        {layout.detectedObjects.length > 0 && (
          <ListRow
            icon={Eraser}
            label={t('roomPlans.menu.removeDetected')}
            isDestructive
            onPress={() => {
              commitAndClose({ ...layout, detectedObjects: [] });
            }}
          />
        )}
        {virtualWallIds.length > 0 && (
          <ListRow
            icon={SquareDashed}
            label={t('roomPlans.menu.removeVirtual')}
            isDestructive
            onPress={() => {
              commitAndClose(virtualWallIds.reduce((rest, id) => deleteWall(rest, id), layout));
            }}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
