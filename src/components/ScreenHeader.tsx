import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

export function BackButton({ variant = 'plain' }: { variant?: 'plain' | 'overlay' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      variant={variant}
      onPress={() => {
        navigation.goBack();
      }}
    />
  );
}

export function ScreenHeader({ title, actions }: { title?: string; actions?: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <BackButton />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, marginRight: spacing.sm },
});
