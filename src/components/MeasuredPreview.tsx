import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatLength, type SizeCm } from '@/domain/length';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { isConnectionError } from '@/services/api/apiError';
import type { EngineJobOptions } from '@/services/modelEngine';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { ColorSchemeContext, createThemedStyles } from '@/theme/useTheme';

import { Notice } from './Notice';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface MeasuredPreviewProps {
  name: string;
  /** The true size, with any scale applied. */
  sizeCm: SizeCm;
  /** Shown until the model has loaded. */
  thumbnail: ImageProps['source'];
  /** Resolves with the model's `FileStorage` path. A new function loads the model again. */
  getPath: (options: EngineJobOptions) => Promise<string>;
}

/** The orbit view with dimension lines, including its loading and error states. */
export function MeasuredPreview(props: MeasuredPreviewProps) {
  const [attemptCount, setAttemptCount] = useState(1);
  return (
    <PreviewAttempt
      key={attemptCount}
      {...props}
      onRetry={() => {
        setAttemptCount(attemptCount + 1);
      }}
    />
  );
}

function PreviewAttempt({
  name,
  sizeCm,
  thumbnail,
  getPath,
  onRetry,
}: MeasuredPreviewProps & { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unit = useLengthUnit();
  const getErrorMessage = useErrorMessage();
  const { ModelPreview } = useServices().modelEngine;
  const { connectivity } = useStores();
  const [path, setPath] = useState<string | null>(null);
  const [fileProgress, setFileProgress] = useState(0);
  const [loadProgress, setLoadProgress] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    getPath({ signal, onProgress: setFileProgress }).then(
      (resolvedPath) => {
        if (!signal.aborted) setPath(resolvedPath);
      },
      (cause: unknown) => {
        if (!signal.aborted) setError(cause);
      },
    );
    return () => {
      controller.abort();
    };
  }, [getPath]);

  // A download that failed offline starts again with the connection.
  useEffect(() => {
    if (!isConnectionError(error)) return undefined;
    return connectivity.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) onRetry();
    });
  }, [connectivity, error, onRetry]);

  return (
    <View style={styles.container}>
      {path !== null && error === null && (
        <ModelPreview
          path={path}
          accessibilityLabel={t('explore.preview.label', { name })}
          dimensionLabels={{
            width: formatLength(sizeCm.widthCm, unit),
            height: formatLength(sizeCm.heightCm, unit),
            depth: formatLength(sizeCm.depthCm, unit),
          }}
          onProgress={setLoadProgress}
          onLoad={() => {
            setIsLoaded(true);
          }}
          onError={setError}
        />
      )}
      {(!isLoaded || error !== null) && (
        <View style={[StyleSheet.absoluteFill, styles.poster]}>
          <Image
            source={thumbnail}
            alt=""
            accessibilityLabel=""
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
          <ColorSchemeContext value="dark">
            {error === null ? (
              <View style={styles.progress}>
                <Text variant="captionStrong" aria-hidden>
                  {t('explore.preview.loading')}
                </Text>
                <ProgressBar
                  label={t('explore.preview.loading')}
                  fraction={((path === null ? fileProgress : 1) + loadProgress) / 2}
                />
              </View>
            ) : (
              <ScrollView style={styles.error}>
                <Notice
                  tone="danger"
                  title={t('explore.preview.failed')}
                  message={getErrorMessage(error)}
                  action={{ label: t('common.retry'), onPress: onRetry }}
                />
              </ScrollView>
            )}
          </ColorSchemeContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  poster: {
    justifyContent: 'flex-end',
    padding: spacing.md,
    backgroundColor: colors.modelBackdrop,
  },
  // Large text scrolls below the back button instead of growing under it.
  error: { flexGrow: 0, marginTop: MIN_TOUCH_SIZE },
  progress: {
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.overlay,
  },
}));
