import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ActionSheet';
import { useCaptureSupport } from '@/hooks/useCaptureSupport';

import { useModelImport } from '../import/useModelImport';

/** The two ways to add a model, shared by the "+" menu and the empty state. */
export function useAddModelActions(): Record<'scanAction' | 'importAction', SheetAction> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickAndImport } = useModelImport();
  const lacksDepthSensor = useCaptureSupport('objectCapture') === false;

  return {
    scanAction: {
      label: t('models.scanObject'),
      description: t(lacksDepthSensor ? 'scan.object.unsupported' : 'models.scanObjectHint'),
      isDisabled: lacksDepthSensor,
      icon: ScanLine,
      onPress: () => {
        navigation.navigate('ObjectScan', {});
      },
    },
    importAction: {
      label: t('models.importFile'),
      description: t('models.importFileHint'),
      icon: FileUp,
      onPress: () => {
        pickAndImport();
      },
    },
  };
}
