import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/FocusedStatusBar';
import { BackButton } from '@/components/ScreenHeader';
import { isRoomItem, type ArItem } from '@/domain/ar/arItem';
import type { ArSource } from '@/domain/ar/arSource';
import { formatLength } from '@/domain/length';
import { useServices } from '@/hooks/useAppContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { spacing } from '@/theme/tokens';
import { ColorSchemeContext, createThemedStyles } from '@/theme/useTheme';

import { LoadStatusCard } from './LoadStatusCard';
import { SizePill } from './SizePill';
import { useArItemLoader, type LoadState } from './useArItemLoader';

const CONTROLS_HEIGHT = 72;

/** Shows an AR source in the orbit view, for when AR cannot run. */
export function ArPreviewScreen({ source }: { source: ArSource }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const unit = useLengthUnit();
  const { ModelPreview } = useServices().modelEngine;
  const [item, setItem] = useState<ArItem | null>(null);
  const [previewState, setPreviewState] = useState<LoadState>({ status: 'idle' });
  const loader = useArItemLoader(source, 'glb', setItem);
  const loadState = item ? previewState : loader.state;

  function retryLoad(): void {
    setItem(null);
    setPreviewState({ status: 'idle' });
    loader.retry();
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="dark" />
      {item && (
        <ModelPreview
          path={item.path}
          accessibilityLabel={t('ar.previewLabel', { name: item.name })}
          mode={isRoomItem(item) ? 'room' : 'object'}
          dimensionLabels={{
            width: formatLength(item.trueSizeCm.widthCm, unit),
            height: formatLength(item.trueSizeCm.heightCm, unit),
            depth: formatLength(item.trueSizeCm.depthCm, unit),
          }}
          contentInsets={{
            top: insets.top + CONTROLS_HEIGHT,
            bottom: insets.bottom + CONTROLS_HEIGHT,
          }}
          onError={(error) => {
            setPreviewState({ status: 'failed', error });
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[
          styles.overlay,
          { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <BackButton variant="overlay" />
        {loadState.status !== 'idle' && (
          <LoadStatusCard
            state={loadState}
            onRetry={retryLoad}
            onCancel={() => {
              navigation.goBack();
            }}
          />
        )}
        {loadState.status === 'idle' && item && (
          <ColorSchemeContext value="dark">
            <SizePill item={isRoomItem(item) ? { ...item, kind: 'room' } : item} userScale={1} />
          </ColorSchemeContext>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.modelBackdrop },
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
}));
