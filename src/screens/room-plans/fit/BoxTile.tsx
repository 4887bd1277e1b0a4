import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { useEditorSession } from '../editor/editorContext';

/** The tray's first tile, for an item that has no model. */
export function BoxTile() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSheet } = useEditorSession();
  return (
    <Touchable
      label={t('fit.box.add')}
      accessibilityHint={t('fit.box.hint')}
      onPress={() => openSheet('addBox')}
      style={styles.tile}
    >
      <View style={styles.picture}>
        <Icon icon={PackagePlus} color="accentText" size={26} />
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {t('fit.box.tile')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { width: 64, gap: 2 },
  picture: {
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  name: { fontSize: 12, lineHeight: 16 },
}));
