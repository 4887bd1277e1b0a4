import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { BackButton } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { formatRoomsArea } from '@/domain/roomPlan/drawing/annotations';
import { spacing } from '@/theme/tokens';

import { useEditorSession, useEditorState } from './editorContext';

export function EditorHeader({ name }: { name: string }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { editor, openSheet } = useEditorSession();
  const history = useEditorState((state) => state.history);
  const rooms = useEditorState((state) => state.topology.rooms);
  const area = formatRoomsArea(
    rooms,
    useEditorState((state) => state.unit),
  );
  const { undo, redo } = editor.getState();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <BackButton />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {name}
        </Text>
        <Text
          variant="captionStrong"
          color="textSecondary"
          aria-live="polite"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {t('roomPlans.editor.area', { area })}
        </Text>
      </View>
      <IconButton
        icon={Undo}
        label={t('roomPlans.editor.undo')}
        variant="plain"
        isDisabled={history.past.length === 0}
        onPress={undo}
      />
      <IconButton
        icon={Redo}
        label={t('roomPlans.editor.redo')}
        variant="plain"
        isDisabled={history.future.length === 0}
        onPress={redo}
      />
      <IconButton
        icon={Share}
        label={t('fit.share.title')}
        variant="plain"
        onPress={() => {
          openSheet('share');
        }}
      />
      <IconButton
        icon={Ellipsis}
        label={t('roomPlans.editor.options')}
        variant="plain"
        onPress={() => {
          openSheet('menu');
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, marginLeft: spacing.xs },
  // Five buttons share the row, which leaves a full-size heading about ten characters.
  name: { fontSize: 17, lineHeight: 24 },
});
