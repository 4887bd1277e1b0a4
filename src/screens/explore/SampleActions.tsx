import { useNavigation } from '@react-navigation/native';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import type { Sample } from '@/domain/sample/sample';
import { useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme/tokens';

export function SampleActions({ sample }: { sample: Sample }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { models, modelImporter } = useStores();
  const [isSaving, setIsSaving] = useState(false);
  const savedModelId = useStore(
    models,
    ({ records }) => [...records.values()].find(({ sampleId }) => sampleId === sample.id)?.id,
  );

  async function saveSample() {
    setIsSaving(true);
    try {
      await modelImporter.saveSample(sample);
      toast.showSuccess(t('explore.detail.savedToast', { name: sample.name }));
    } catch (error) {
      toast.showError(error);
    }
    setIsSaving(false);
  }

  return (
    <View style={styles.actions}>
      {savedModelId === undefined ? (
        <Button
          label={t('explore.detail.save')}
          icon={BookmarkPlus}
          variant="secondary"
          isCompact
          isLoading={isSaving}
          onPress={() => void saveSample()}
          style={styles.action}
        />
      ) : (
        <Button
          label={t('explore.detail.openSaved')}
          icon={BookmarkCheck}
          variant="secondary"
          isCompact
          onPress={() => {
            navigation.navigate('ModelDetail', { modelId: savedModelId });
          }}
          style={styles.action}
        />
      )}
      <Button
        label={t('explore.detail.checkFit')}
        icon={Ruler}
        variant="secondary"
        isCompact
        onPress={() => {
          navigation.navigate('FitCheck', { source: { kind: 'sample', sampleId: sample.id } });
        }}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
