import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/Text';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { formatSize } from '@/domain/length';

import { useEditorState } from '../editorContext';
import type { TrayController } from './trayController';
import type { TrayItem } from './useTrayItems';

/** An upward movement lifts the item out, and a sideways one scrolls the tray. */
const LIFT_DISTANCE_PT = 6;
const SCROLL_DISTANCE_PT = 16;

export function TrayTile({ item, controller }: { item: TrayItem; controller: TrayController }) {
  const { t } = useTranslation();
  const unit = useEditorState((state) => state.unit);

  const drag = Gesture.Pan()
    .withTestId(`tray-drag-${item.id}`)
    .runOnJS(true)
    .activeOffsetY(-LIFT_DISTANCE_PT)
    .failOffsetX([-SCROLL_DISTANCE_PT, SCROLL_DISTANCE_PT])
    .onStart(({ absoluteX, absoluteY }) => {
      controller.startDrag(item);
      controller.moveDrag(item, { x: absoluteX, y: absoluteY });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      controller.moveDrag(item, { x: absoluteX, y: absoluteY });
    })
    .onEnd(({ absoluteX, absoluteY }, isCompleted) => {
      controller.endDrag(item, { x: absoluteX, y: absoluteY }, isCompleted);
    });

  return (
    <GestureDetector gesture={drag} touchAction="pan-x">
      <View collapsable={false}>
        <Touchable
          label={t('roomPlans.tray.add', { name: item.name })}
          details={[formatSize(item.sizeCm, unit)]}
          onPress={() => {
            controller.add(item);
          }}
          style={styles.tile}
        >
          <Thumbnail source={item.thumbnail} style={styles.thumbnail} />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.name}
          >
            {item.name}
          </Text>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { width: 80, gap: 2 },
  thumbnail: { width: 80, height: 64, aspectRatio: 'auto', pointerEvents: 'none' },
  name: { fontSize: 12, lineHeight: 16 },
});
