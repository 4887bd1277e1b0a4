import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { Button } from '@/components/Button';
import { DimensionLine } from '@/components/DimensionLine';
import { Text } from '@/components/Text';
import { formatSize } from '@/domain/length';
import { toFileName } from '@/domain/model/modelName';
import { useServices } from '@/hooks/useAppContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { useToast } from '@/hooks/useToast';
import type { Link } from '@/services/api/types';
import { TEMPORARY_DIRECTORY } from '@/services/fileStorage';
import { radius, spacing } from '@/theme/tokens';
import { ColorSchemeContext, createThemedStyles, useTheme } from '@/theme/useTheme';

const QR_CODE_SIZE = 224;
/** A saved image needs its own white margin to scan on a dark background. */
const QUIET_ZONE_SIZE = 28;

export function QrCodeCard({ link }: { link: Link }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const unit = useLengthUnit();
  const toast = useToast();
  const { fileStorage, linking, mediaLibrary, sharing } = useServices();
  const svgRef = useRef<Svg>(null);

  async function writeImage(): Promise<string> {
    const base64 = await new Promise<string>((resolve) => svgRef.current?.toDataURL(resolve));
    const path = `${TEMPORARY_DIRECTORY}/${toFileName(link.modelName, 'png')}`;
    await fileStorage.delete(path);
    await fileStorage.appendBase64(path, base64);
    return fileStorage.getUri(path);
  }

  const save = useMutation({
    mutationFn: async () => mediaLibrary.saveImage(await writeImage()),
    onSuccess(outcome) {
      const openSettings = {
        label: t('common.openSettings'),
        onPress: () => void linking.openSettings(),
      };
      if (outcome === 'saved') toast.showSuccess(t('links.detail.qrCodeSaved'));
      else toast.showInfo(t('links.detail.photosDenied'), openSettings);
    },
    onError: toast.showError,
  });
  const share = useMutation({
    mutationFn: async () => sharing.shareFile({ uri: await writeImage(), mimeType: 'image/png' }),
    onError: toast.showError,
  });

  return (
    <View style={styles.container}>
      <ColorSchemeContext value="light">
        <View style={styles.card}>
          <View
            accessible
            role="img"
            aria-label={t('links.detail.qrCode', { name: link.modelName })}
          >
            <QRCode
              value={link.url}
              size={QR_CODE_SIZE}
              quietZone={QUIET_ZONE_SIZE}
              color={colors.qrForeground}
              backgroundColor={colors.qrBackground}
              getRef={(svg: Svg | null) => {
                svgRef.current = svg;
              }}
            />
          </View>
          <Text variant="heading" isCentered>
            {link.modelName}
          </Text>
          <DimensionLine label={formatSize(link, unit)} style={styles.size} />
        </View>
      </ColorSchemeContext>
      <View style={styles.actions}>
        <Button
          label={t('links.detail.saveQrCode')}
          icon={Download}
          variant="secondary"
          isCompact
          isLoading={save.isPending}
          style={styles.action}
          onPress={() => {
            save.mutate();
          }}
        />
        <Button
          label={t('links.detail.shareQrCode')}
          icon={Share}
          variant="secondary"
          isCompact
          isLoading={share.isPending}
          style={styles.action}
          onPress={() => {
            share.mutate();
          }}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.md },
  card: {
    alignItems: 'center',
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.page,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.qrBackground,
  },
  size: { width: 200, marginTop: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
}));
