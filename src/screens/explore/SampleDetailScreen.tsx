import { useNavigation } from '@react-navigation/native';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { MeasuredPreview } from '@/components/MeasuredPreview';
import { ModelDetailLayout } from '@/components/ModelDetailLayout';
import { Section } from '@/components/Section';
import { SizeFigures } from '@/components/SizeFigures';
import { Text } from '@/components/Text';
import type { Sample } from '@/domain/sample/sample';
import { useServices } from '@/hooks/useAppContext';
import { findSample } from '@/services/sampleCatalog';
import { spacing } from '@/theme/tokens';

import { SampleActions } from './SampleActions';

export function SampleDetailScreen({ sampleId }: { sampleId: string }) {
  const sample = findSample(sampleId);
  if (!sample) throw new Error(`sampleId "${sampleId}" is not in the bundled catalog.`);
  return <SampleDetail key={sample.id} sample={sample} />;
}

function SampleDetail({ sample }: { sample: Sample }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sampleFiles } = useServices();
  const getPath = useCallback(() => sampleFiles.getModelPath(sample), [sampleFiles, sample]);

  return (
    <ModelDetailLayout
      preview={
        <MeasuredPreview
          name={sample.name}
          sizeCm={sample.sizeCm}
          thumbnail={sample.assets.thumbnail}
          getPath={getPath}
        />
      }
      footer={
        <Button
          label={t('explore.detail.placeInAr')}
          icon={Rotate3d}
          onPress={() => {
            navigation.navigate('ArPlacement', { source: { kind: 'sample', sampleId: sample.id } });
          }}
        />
      }
    >
      <View style={styles.titles}>
        <Text variant="overline" color="accentText">
          {t(`explore.categories.${sample.category}`)}
        </Text>
        <Text role="heading" variant="title">
          {sample.name}
        </Text>
        <Text color="textSecondary">{sample.description}</Text>
      </View>
      <SizeFigures sizeCm={sample.sizeCm} />
      <SampleActions sample={sample} />
      <Section title={t('explore.detail.materials')}>
        <View style={styles.materials}>
          {sample.materials.map((material) => (
            <Badge key={material} label={material} />
          ))}
        </View>
      </Section>
    </ModelDetailLayout>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  materials: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
