import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

interface AuthLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthLayout({ title, message, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={styles.heading}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text variant="bodyLarge" color="textSecondary">
          {message}
        </Text>
      </View>
      <OfflineBanner message={t('auth.offline')} />
      <View style={styles.form}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  form: { gap: spacing.lg },
});
