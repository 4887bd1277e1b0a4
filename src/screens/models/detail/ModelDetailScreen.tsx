import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ModelDetailLayout } from '@/components/ModelDetailLayout';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { getTrueSizeCm, type Model } from '@/domain/model/model';
import { useStores } from '@/hooks/useAppContext';
import { useIsGuestMigrationPending } from '@/hooks/useIsGuestMigrationPending';
import { radius } from '@/theme/tokens';

import { LibraryModelPreview } from './LibraryModelPreview';
import { ModelEditFields } from './ModelEditFields';
import { ModelEditFooter } from './ModelEditFooter';
import { ModelSummary } from './ModelSummary';
import { useModelForm } from './useModelForm';

export function ModelDetailScreen({ modelId }: { modelId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { models } = useStores();
  const model = useStore(models, (state) => state.records.get(modelId));
  const isLoading = useStore(models, (state) => state.status === 'loading');
  const isMigrating = useIsGuestMigrationPending();

  if (model) return <ModelDetail key={model.id} model={model} />;
  return (
    <Screen>
      {isLoading || isMigrating ? (
        <Skeleton style={styles.skeleton} />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('models.detail.missingTitle')}
          message={t('models.detail.missingMessage')}
        >
          <Button
            label={t('models.detail.backToModels')}
            onPress={() => {
              navigation.goBack();
            }}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

function ModelDetail({ model }: { model: Model }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useModelForm(model);
  const [isEditing, setIsEditing] = useState(false);

  function finishEditing() {
    setIsEditing(false);
  }

  return (
    <ModelDetailLayout
      contentKey={isEditing ? 'edit' : 'summary'}
      preview={
        <LibraryModelPreview
          key={model.fileId}
          model={model}
          sizeCm={isEditing ? form.trueSizeCm : getTrueSizeCm(model)}
        />
      }
      actions={
        !isEditing && (
          <IconButton
            icon={Pencil}
            label={t('models.detail.edit')}
            variant="overlay"
            onPress={() => {
              form.resetToSaved();
              setIsEditing(true);
            }}
          />
        )
      }
      footer={
        isEditing ? (
          <ModelEditFooter model={model} form={form} onFinish={finishEditing} />
        ) : (
          <Button
            label={t('models.detail.placeInAr')}
            icon={Rotate3d}
            onPress={() => {
              navigation.navigate('ArPlacement', { source: { kind: 'model', modelId: model.id } });
            }}
          />
        )
      }
    >
      {isEditing ? <ModelEditFields form={form} /> : <ModelSummary model={model} />}
    </ModelDetailLayout>
  );
}

const styles = StyleSheet.create({
  skeleton: { aspectRatio: 1, borderRadius: radius.card },
});
