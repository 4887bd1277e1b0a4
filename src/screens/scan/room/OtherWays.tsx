import FileUp from 'lucide-react-native/icons/file-up';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListGroup, ListRow } from '@/components/ListRow';
import { useCaptureSupport } from '@/hooks/useCaptureSupport';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { NewPlanSheet, type CreatedPlan } from '@/screens/room-plans/list/NewPlanSheet';
import { useTheme } from '@/theme/useTheme';

import type { PlanDraft } from '../planDraft';
import { useScanImport } from './useScanImport';

export interface OtherWaysProps {
  onMeasure: () => void;
  onImported: (draft: PlanDraft) => void;
  /** Receives a plan that was started by hand, which needs no review. */
  onCreated: (plan: CreatedPlan) => void;
}

/** The ways to make a plan that need no LiDAR. */
export function OtherWays({ onMeasure, onImported, onCreated }: OtherWaysProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const lacksAr = useCaptureSupport('ar') === false;
  const scanImport = useScanImport(onImported);
  const [isDrawing, setIsDrawing] = useState(false);
  const pickFile = () => {
    scanImport.mutate();
  };

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Ruler}
          label={t('scan.room.measure')}
          description={t(lacksAr ? 'scan.room.measureUnavailable' : 'scan.room.measureHint')}
          isDisabled={lacksAr}
          onPress={onMeasure}
        />
        <ListRow
          icon={PencilRuler}
          label={t('scan.room.draw')}
          description={t('scan.room.drawHint')}
          onPress={() => {
            setIsDrawing(true);
          }}
        />
        <ListRow
          icon={FileUp}
          label={t('scan.room.import')}
          description={t('scan.room.importHint')}
          isDisabled={scanImport.isPending}
          trailing={
            scanImport.isPending ? (
              <ActivityIndicator aria-hidden color={colors.textSecondary} />
            ) : undefined
          }
          onPress={pickFile}
        />
      </ListGroup>
      {isDrawing && (
        <NewPlanSheet
          onCreated={onCreated}
          onClose={() => {
            setIsDrawing(false);
          }}
        />
      )}
      {scanImport.isError && (
        <ConfirmSheet
          title={t('scan.room.importFailed')}
          message={getErrorMessage(scanImport.error)}
          confirmLabel={t('scan.room.chooseAnother')}
          onConfirm={pickFile}
          onClose={scanImport.reset}
        />
      )}
    </>
  );
}
