import { useNavigation } from '@react-navigation/native';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useStore } from 'zustand';

import { ActionSheet } from '@/components/ActionSheet';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { ModelGridSkeleton } from '@/components/ModelGrid';
import { TabScreen, TabScrollView } from '@/components/TabScreen';
import { useStores } from '@/hooks/useAppContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { useToast } from '@/hooks/useToast';
import { useTheme } from '@/theme/useTheme';

import { AddBoxSheet } from '../room-plans/fit/AddBoxSheet';
import { LibraryEmptyState } from './list/LibraryEmptyState';
import { LibraryGrid } from './list/LibraryGrid';
import { LibraryNotices } from './list/LibraryNotices';
import { useAddModelActions } from './list/useAddModelActions';

export function ModelsScreen() {
  const { t } = useTranslation();
  const { scanAction, importAction } = useAddModelActions();
  const hasModels = useStore(useStores().models, ({ records }) => records.size > 0);
  const navigation = useNavigation();
  const unit = useLengthUnit();
  const [openSheet, setOpenSheet] = useState<'menu' | 'box' | null>(null);

  const boxAction = {
    label: t('fit.box.add'),
    description: t('fit.box.hint'),
    icon: PackagePlus,
    onPress: () => {
      setOpenSheet('box');
    },
  };

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <TabScreen
      title={t('models.title')}
      actions={
        <IconButton
          icon={Plus}
          label={t('models.add')}
          variant={hasModels ? 'accent' : 'raised'}
          onPress={() => {
            setOpenSheet('menu');
          }}
        />
      }
    >
      <LibraryContent hasModels={hasModels} />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={t('models.add')}
        actions={[scanAction, importAction, boxAction]}
        onClose={closeSheet}
      />
      {openSheet === 'box' && (
        <AddBoxSheet
          unit={unit}
          onAdded={(model) => {
            navigation.navigate('ModelDetail', { modelId: model.id });
          }}
          onClose={closeSheet}
        />
      )}
    </TabScreen>
  );
}

function LibraryContent({ hasModels }: { hasModels: boolean }) {
  const { t } = useTranslation();
  const { models, sync } = useStores();
  const toast = useToast();
  const status = useStore(models, (state) => state.status);
  const isFirstPull = useStore(sync, (state) => state.isFirstPull);
  const refreshControl = useSyncRefreshControl();

  if (hasModels) return <LibraryGrid refreshControl={refreshControl} />;
  if (status === 'loading' || isFirstPull) return <ModelGridSkeleton />;
  return (
    <TabScrollView refreshControl={refreshControl}>
      <LibraryNotices />
      {status === 'ready' ? (
        <LibraryEmptyState />
      ) : (
        <ErrorState
          title={t('models.loadFailed')}
          error={null}
          onRetry={() => void models.getState().load().catch(toast.showError)}
        />
      )}
    </TabScrollView>
  );
}

function useSyncRefreshControl() {
  const { sync } = useStores();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await sync.getState().syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textSecondary}
      onRefresh={() => void refresh()}
    />
  );
}
