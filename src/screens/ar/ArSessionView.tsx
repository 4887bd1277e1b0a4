import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { CameraOverlay } from '@/components/CameraOverlay';
import { FocusedStatusBar } from '@/components/FocusedStatusBar';
import type { ArItem } from '@/domain/ar/arItem';
import type { ArSource } from '@/domain/ar/arSource';
import { getCoaching } from '@/domain/ar/coaching';
import { getActiveItem, getSelectedPlacement } from '@/domain/ar/session';
import { CodedError } from '@/domain/errors';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { ArSessionErrorCode } from '@/services/ar';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { AddItemSheet } from './AddItemSheet';
import { createArController } from './arController';
import { ArScene } from './ArScene';
import { BottomControls } from './BottomControls';
import { CoachingBanner } from './CoachingBanner';
import { LoadStatusCard } from './LoadStatusCard';
import { SelectionOutline } from './SelectionOutline';
import { SelectionTools } from './SelectionTools';
import { useArItemLoader } from './useArItemLoader';

interface ArSessionViewProps {
  source: ArSource;
  onSessionError: (code: ArSessionErrorCode) => void;
}

/** The running AR session with its controls. */
export function ArSessionView({ source, onSessionError }: ArSessionViewProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const navigation = useNavigation();
  const { ar, haptics } = useServices();
  const { showError } = useToast();

  const [controller] = useState(() => createArController({ haptics }));
  const [isAdding, setIsAdding] = useState(false);
  const [areDimensionsVisible, setAreDimensionsVisible] = useState(false);
  const [entityFailure, setEntityFailure] = useState<{ item: ArItem; error: Error } | null>(null);
  const session = useStore(controller.store);
  const loader = useArItemLoader(source, ar.modelFormat, offerItem);

  const selection = getSelectedPlacement(session);
  const loadState = entityFailure
    ? ({ status: 'failed', error: entityFailure.error } as const)
    : loader.state;
  const isOutlined =
    session.tracking === 'tracking' && (areDimensionsVisible || session.placements.length > 1);

  function offerItem(item: ArItem): void {
    setEntityFailure(null);
    controller.dispatch({ type: 'setPendingItem', item });
  }

  function retryLoad(): void {
    if (entityFailure) offerItem(entityFailure.item);
    else loader.retry();
  }

  function cancelLoad(): void {
    setEntityFailure(null);
    loader.cancel();
    if (!getActiveItem(session)) navigation.goBack();
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      <ArScene
        controller={controller}
        onSessionError={onSessionError}
        onEntityError={(item, message) => {
          setEntityFailure({ item, error: new CodedError('ar_entity_failed', message) });
        }}
      />
      {selection?.isLoaded && isOutlined && (
        <SelectionOutline
          controller={controller}
          placement={selection}
          hasLabels={areDimensionsVisible}
        />
      )}

      <CameraOverlay
        hint={loadState.status === 'idle' && <CoachingBanner coaching={getCoaching(session)} />}
        tools={
          selection && (
            <SelectionTools
              controller={controller}
              selection={selection}
              areDimensionsVisible={areDimensionsVisible}
              onToggleDimensions={() => {
                setAreDimensionsVisible(!areDimensionsVisible);
              }}
            />
          )
        }
        bottomGap={spacing.lg}
      >
        {loadState.status === 'idle' ? (
          <BottomControls
            controller={controller}
            onPlaceAtReticle={() =>
              void controller.tap({ x: width / 2, y: height / 2 }).catch(showError)
            }
            onAdd={() => {
              setIsAdding(true);
            }}
          />
        ) : (
          <LoadStatusCard state={loadState} onRetry={retryLoad} onCancel={cancelLoad} />
        )}
      </CameraOverlay>

      {isAdding && (
        <AddItemSheet
          onChoose={loader.load}
          onClose={() => {
            setIsAdding(false);
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
