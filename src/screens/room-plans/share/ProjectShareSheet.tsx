import Box from 'lucide-react-native/icons/box';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FileText from 'lucide-react-native/icons/file-text';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import type { RoomPlan } from '@/domain/roomPlan/roomPlan';

import { PdfOptionsSheet } from './PdfOptionsSheet';
import { ProjectLinkRow } from './ProjectLinkRow';
import { useProjectExport } from './useProjectExport';

export function ProjectShareSheet({ plan, onClose }: { plan: RoomPlan; onClose: () => void }) {
  const { t } = useTranslation();
  const [isChoosingPdf, setIsChoosingPdf] = useState(false);
  const { isRunning, progress, error, shareText, sharePdf, shareRoom, shareLink } =
    useProjectExport(plan, onClose);
  const title = t('fit.share.title');

  if (plan.walls.length === 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Notice message={t('fit.share.emptyPlan')} />
      </Sheet>
    );
  }
  if (isRunning) {
    return (
      <Sheet
        title={title}
        message={t('fit.share.preparing')}
        onClose={onClose}
        footer={<Button label={t('common.cancel')} variant="secondary" onPress={onClose} />}
      >
        <ProgressBar label={t('fit.share.preparing')} fraction={progress} />
      </Sheet>
    );
  }
  if (isChoosingPdf)
    return <PdfOptionsSheet plan={plan} error={error} onCreate={sharePdf} onClose={onClose} />;

  const fileRows = [
    { format: 'dxf', icon: DraftingCompass, onPress: () => shareText('dxf') },
    { format: 'svg', icon: PenTool, onPress: () => shareText('svg') },
    { format: 'csv', icon: Table, onPress: () => shareText('csv') },
    { format: 'glb', icon: Box, onPress: () => shareRoom('glb') },
    { format: 'usdz', icon: Smartphone, onPress: () => shareRoom('usdz') },
  ] as const;

  return (
    <Sheet title={title} onClose={onClose}>
      <ErrorNotice error={error} />
      <ListGroup>
        <ListRow
          icon={FileText}
          label={t('fit.share.formats.pdf')}
          description={t('fit.share.hints.pdf')}
          onPress={() => setIsChoosingPdf(true)}
        />
        <ProjectLinkRow roomPlanId={plan.id} onShare={shareLink} onClose={onClose} />
      </ListGroup>
      <ListGroup>
        {fileRows.map(({ format, ...row }) => (
          <ListRow
            key={format}
            {...row}
            label={t(`fit.share.formats.${format}`)}
            description={t(`fit.share.hints.${format}`)}
            trailing={null}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
