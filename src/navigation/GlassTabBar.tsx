import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import Compass from 'lucide-react-native/icons/compass';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Frame from 'lucide-react-native/icons/frame';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import type { TabName } from './routes';

const TABS: readonly { name: TabName; icon: LucideIcon }[] = [
  { name: 'Explore', icon: Compass },
  { name: 'Models', icon: Box },
  { name: 'View', icon: Frame },
  { name: 'RoomPlans', icon: DraftingCompass },
  { name: 'Links', icon: QrCode },
];

export function GlassTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const height = useTabBarHeight();

  return (
    <View style={[styles.bar, { height }]}>
      <BlurView intensity={40} tint={scheme} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => {
                navigation.navigate(name);
              }}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
              <Icon icon={icon} size={23} color={isSelected ? 'accentText' : 'textSecondary'} />
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: { width: 24, height: 2, marginBottom: 5, borderRadius: 1 },
  selectedIndicator: { backgroundColor: colors.accentText },
}));
