import { useNavigation } from '@react-navigation/native';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MeasuredPreview } from '@/components/MeasuredPreview';
import { ModelDetailLayout } from '@/components/ModelDetailLayout';
import { SizeFigures } from '@/components/SizeFigures';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { runTransfer } from '@/services/api/authorizedTransfer';
import type { OpenedLink } from '@/services/api/types';
import { TEMPORARY_DIRECTORY } from '@/services/fileStorage';
import type { EngineJobOptions } from '@/services/modelEngine';
import { spacing } from '@/theme/tokens';

export function SharedModelView({ link }: { link: Extract<OpenedLink, { state: 'ready' }> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { ar, fileTransfer, idGenerator, linking } = useServices();
  const [path, setPath] = useState<string | null>(null);

  const { name, widthCm, heightCm, depthCm, buyUrl } = link;
  const sizeCm = { widthCm, heightCm, depthCm };
  // One download serves both the preview and AR, because the preview reads either format.
  const format = ar.modelFormat;
  const url = format === 'usdz' ? link.usdzUrl : link.glbUrl;

  const downloadModel = useCallback(
    async ({ signal }: EngineJobOptions) => {
      const downloadPath = `${TEMPORARY_DIRECTORY}/${idGenerator.createId()}.${format}`;
      await runTransfer(fileTransfer.download, { url, path: downloadPath, signal });
      setPath(downloadPath);
      return downloadPath;
    },
    [fileTransfer, idGenerator, format, url],
  );

  return (
    <ModelDetailLayout
      preview={
        <MeasuredPreview
          name={name}
          sizeCm={sizeCm}
          thumbnail={{ uri: link.posterUrl }}
          getPath={downloadModel}
        />
      }
      footer={
        <Button
          label={t('links.shared.place')}
          icon={Rotate3d}
          isDisabled={path === null}
          onPress={() => {
            if (path === null) return;
            navigation.navigate('ArPlacement', {
              source: { kind: 'file', name, path, format, sizeCm, scale: 1 },
            });
          }}
        />
      }
    >
      <View style={styles.titles}>
        <Text variant="overline" color="accentText">
          {t('links.shared.overline')}
        </Text>
        <Text role="heading" variant="title">
          {name}
        </Text>
      </View>
      <SizeFigures sizeCm={sizeCm} />
      {buyUrl !== null && (
        <Button
          label={t('links.shared.buyAt', { host: new URL(buyUrl).hostname })}
          icon={ShoppingBag}
          variant="secondary"
          onPress={() => void linking.openUrl(buyUrl).catch(toast.showError)}
        />
      )}
    </ModelDetailLayout>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
});
