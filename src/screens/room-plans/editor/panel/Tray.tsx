import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useToast } from '@/hooks/useToast';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { BoxTile } from '../../fit/BoxTile';
import { useEditorSession } from '../editorContext';
import { createTrayController } from './trayController';
import { TrayTile } from './TrayTile';
import { TRAY_TABS, useTrayItems, type TrayTab } from './useTrayItems';

export function Tray({ tab, onChangeTab }: { tab: TrayTab; onChangeTab: (tab: TrayTab) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showError } = useToast();
  const session = useEditorSession();
  const controller = useMemo(() => createTrayController(session, showError), [session, showError]);
  const items = useTrayItems(tab);

  return (
    <>
      <View style={styles.header}>
        <View role="tablist" style={styles.tabs}>
          {TRAY_TABS.map((name) => (
            <Touchable
              key={name}
              role="tab"
              label={t(`roomPlans.tray.tabs.${name}`)}
              aria-selected={name === tab}
              onPress={() => {
                onChangeTab(name);
              }}
              style={styles.tab}
            >
              <Text
                variant="bodyStrong"
                color={name === tab ? 'textPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {t(`roomPlans.tray.tabs.${name}`)}
              </Text>
              <View style={[styles.underline, name === tab && styles.selectedUnderline]} />
            </Touchable>
          ))}
        </View>
        {items.length > 0 && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.hint}
          >
            {t('roomPlans.tray.hint')}
          </Text>
        )}
      </View>
      {items.length === 0 ? (
        <View style={styles.empty}>
          <BoxTile />
          <Text color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.emptyText}>
            {t(`roomPlans.tray.empty.${tab}`)}
          </Text>
        </View>
      ) : (
        <FlatList
          key={tab}
          horizontal
          data={items}
          ListHeaderComponent={BoxTile}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.items}
          renderItem={({ item }) => <TrayTile item={item} controller={controller} />}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
  },
  underline: { height: 2, borderRadius: 1 },
  selectedUnderline: { backgroundColor: colors.accentText },
  hint: { flex: 1, textAlign: 'right' },
  items: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: 2 },
  empty: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingTop: 2,
  },
  emptyText: { flex: 1, paddingTop: spacing.sm },
}));
