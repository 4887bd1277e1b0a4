import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarHeight } from '@/hooks/useTabBarHeight';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  /** Icon buttons before the profile button. */
  actions?: ReactNode;
  offlineMessage?: string;
  children: ReactNode;
}

/** A tab's frame: large title, profile button and offline banner. `children` do their own scrolling. */
export function TabScreen({ title, actions, offlineMessage, children }: TabScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
          <IconButton
            icon={UserRound}
            label={t('common.account')}
            onPress={() => {
              navigation.navigate('Account');
            }}
          />
        </View>
        <OfflineBanner message={offlineMessage} />
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolling tab content, with the page margin and room for the tab bar. */
export function TabScrollView(props: Pick<ScrollViewProps, 'children' | 'refreshControl'>) {
  const styles = useStyles();
  const paddingBottom = useTabBarHeight() + spacing.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.page },
}));
