import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { LegalLinks } from '@/components/LegalLinks';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import roomPicture from '../../../assets/onboarding-room.webp';
import { AppleSignInButton } from './AppleSignInButton';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const toast = useToast();
  const { hasExpired, continueAsGuest } = useStore(useStores().session);

  return (
    <ScrollView
      style={styles.screen}
      bounces={false}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      <Image
        source={roomPicture}
        accessibilityLabel={t('auth.onboarding.pictureLabel')}
        contentFit="contain"
        style={styles.picture}
      />
      <View style={styles.heading}>
        <Text role="heading" variant="display" isCentered>
          {t('common.appName')}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" isCentered style={styles.promise}>
          {t('auth.onboarding.promise')}
        </Text>
      </View>
      <View style={styles.actions}>
        {hasExpired && <Notice message={t('auth.onboarding.expired')} />}
        <View style={styles.emailActions}>
          <Button
            label={t('auth.signIn')}
            variant="secondary"
            style={styles.emailAction}
            onPress={() => {
              navigation.navigate('SignIn');
            }}
          />
          <Button
            label={t('auth.createAccount')}
            style={styles.emailAction}
            onPress={() => {
              navigation.navigate('SignUp');
            }}
          />
        </View>
        <AppleSignInButton />
        <Button
          label={t('auth.onboarding.guest')}
          variant="ghost"
          isCompact
          onPress={() => {
            continueAsGuest().catch(toast.showError);
          }}
        />
        <LegalLinks />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.page },
  picture: { flexGrow: 1, minHeight: 160, marginHorizontal: -spacing.md },
  heading: { alignItems: 'center', gap: spacing.xs },
  promise: { maxWidth: 240 },
  actions: { gap: spacing.md },
  emailActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  emailAction: { flexGrow: 1, minWidth: '45%' },
}));
