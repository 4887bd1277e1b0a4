import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The links that app stores require beside sign-up and subscriptions. An unset one is left out. */
export function LegalLinks() {
  const { t } = useTranslation();
  const { legalUrls, linking } = useServices();
  const toast = useToast();
  const links = [
    { label: t('account.legal.terms'), url: legalUrls.termsUrl },
    { label: t('account.legal.privacy'), url: legalUrls.privacyUrl },
  ].flatMap(({ label, url }) => (url ? [{ label, url }] : []));
  if (links.length === 0) return null;

  return (
    <View style={styles.links}>
      {links.map(({ label, url }) => (
        <Touchable
          key={label}
          role="link"
          label={label}
          onPress={() => void linking.openUrl(url).catch(toast.showError)}
          style={styles.link}
        >
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
