import Layers from 'lucide-react-native/icons/layers';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { getMount } from '@/domain/ar/arItem';
import type { ArPlacement } from '@/domain/ar/placement';
import { spacing } from '@/theme/tokens';

import type { ArController } from './arController';

interface SelectionToolsProps {
  controller: ArController;
  selection: ArPlacement;
  areDimensionsVisible: boolean;
  onToggleDimensions: () => void;
}

const ROTATION_STEP_RAD = Math.PI / 4;

/** Includes buttons for rotating and selecting, for people who cannot make those gestures. */
export function SelectionTools({
  controller,
  selection,
  areDimensionsVisible,
  onToggleDimensions,
}: SelectionToolsProps) {
  const { t } = useTranslation();
  const { dispatch, store } = controller;
  const placements = useStore(store, (session) => session.placements);
  const nextPlacement = placements[placements.indexOf(selection) + 1] ?? placements[0];

  return (
    <View style={styles.column}>
      <IconButton
        icon={Ruler}
        label={t(areDimensionsVisible ? 'ar.hideDimensions' : 'ar.showDimensions')}
        variant={areDimensionsVisible ? 'accent' : 'overlay'}
        onPress={onToggleDimensions}
      />
      {getMount(selection.item) !== 'wall' && (
        <IconButton
          icon={RotateCw}
          label={t('ar.rotateItem')}
          variant="overlay"
          onPress={() => {
            dispatch({ type: 'rotate', yawRad: selection.yawRad - ROTATION_STEP_RAD });
          }}
        />
      )}
      {nextPlacement && nextPlacement !== selection && (
        <IconButton
          icon={Layers}
          label={t('ar.nextItem')}
          variant="overlay"
          onPress={() => {
            dispatch({ type: 'select', id: nextPlacement.id });
          }}
        />
      )}
      <IconButton
        icon={Trash}
        label={t('ar.removeItem')}
        variant="overlay"
        onPress={() => {
          dispatch({ type: 'remove', id: selection.id });
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-end', gap: spacing.sm },
});
