import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SHUTTER_SIZE } from '@/components/ShutterButton';
import { acceptsSurface } from '@/domain/ar/arItem';
import { getActiveItem, getSelectedPlacement } from '@/domain/ar/session';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import type { ArController } from './arController';
import { ScalePanel } from './ScalePanel';
import { ScreenshotButton } from './ScreenshotButton';
import { SizePill } from './SizePill';

interface BottomControlsProps {
  controller: ArController;
  onPlaceAtReticle: () => void;
  onAdd: () => void;
}

const ROOM_KINDS = ['tabletopRoom', 'room'] as const;

export function BottomControls({ controller, onPlaceAtReticle, onAdd }: BottomControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dispatch, store } = controller;
  const session = useStore(store);
  const { pendingItem, aimedSurface, placements } = session;
  const item = getActiveItem(session);
  const selection = getSelectedPlacement(session);
  const isScaleLocked = selection?.isScaleLocked ?? true;

  return (
    <View style={styles.controls}>
      {(item?.kind === 'room' || item?.kind === 'tabletopRoom') && (
        <View style={styles.roomKinds}>
          <SegmentedControl
            label={t('ar.roomSize.label')}
            options={ROOM_KINDS.map((value) => ({ value, label: t(`ar.roomSize.${value}`) }))}
            value={item.kind}
            onChange={(kind) => {
              dispatch({ type: 'setRoomKind', kind });
            }}
          />
        </View>
      )}
      {item && <SizePill item={item} userScale={selection?.userScale ?? 1} />}
      {selection && !isScaleLocked && (
        <ScalePanel
          userScale={selection.userScale}
          onChange={(userScale) => {
            dispatch({ type: 'scale', userScale });
          }}
        />
      )}

      <View style={styles.row}>
        <View style={styles.side}>
          {selection && (
            <IconButton
              icon={isScaleLocked ? Lock : LockOpen}
              label={t(isScaleLocked ? 'ar.unlockScale' : 'ar.lockScale')}
              variant="overlay"
              color={isScaleLocked ? 'textPrimary' : 'warning'}
              onPress={() => {
                dispatch({ type: 'setScaleLocked', isScaleLocked: !isScaleLocked });
              }}
            />
          )}
          {pendingItem && placements.length > 0 && (
            <IconButton
              icon={Undo2}
              label={t('ar.cancelPlacing')}
              variant="overlay"
              onPress={() => {
                dispatch({ type: 'setPendingItem', item: null });
              }}
            />
          )}
        </View>
        {pendingItem ? (
          <View style={styles.placeBackdrop}>
            <Button
              label={t('ar.placeHere')}
              isDisabled={aimedSurface === null || !acceptsSurface(pendingItem, aimedSurface)}
              onPress={onPlaceAtReticle}
              style={styles.placeButton}
            />
          </View>
        ) : (
          <ScreenshotButton controller={controller} isDisabled={placements.length === 0} />
        )}
        <View style={styles.side}>
          {!pendingItem && (
            <IconButton icon={Plus} label={t('ar.addItem')} variant="overlay" onPress={onAdd} />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { gap: spacing.sm, pointerEvents: 'box-none' },
  roomKinds: { alignSelf: 'center', width: 240 },
  row: {
    minHeight: SHUTTER_SIZE,
    marginTop: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    pointerEvents: 'box-none',
  },
  side: { width: MIN_TOUCH_SIZE },
  // A disabled button is translucent, and would be unreadable on the camera image.
  placeBackdrop: { flexShrink: 1, borderRadius: radius.pill, backgroundColor: colors.background },
  placeButton: { minWidth: 168, borderRadius: radius.pill },
}));
