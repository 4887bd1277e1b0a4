import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AccountButtons } from '@/components/AccountButtons';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LegalLinks } from '@/components/LegalLinks';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PlanComparison } from '@/components/PlanComparison';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Text } from '@/components/Text';
import { useAccount, useSubscriptionPlans } from '@/hooks/queries/accountQueries';
import { useStores } from '@/hooks/useAppContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { PlanId } from '@/services/api/types';
import { spacing } from '@/theme/tokens';

import { ArCoreDisclosure } from './ArCoreDisclosure';
import { PlanCard } from './PlanCard';
import { PendingPurchaseNotice, PurchaseOutcomeSheet } from './plans/PurchaseOutcome';
import { Preferences } from './Preferences';
import { SessionActions } from './SessionActions';
import { StorageUsage } from './StorageUsage';
import { SubscriptionActions } from './SubscriptionActions';

const PLAN_CARD_HEIGHT = 256;

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useStore(useStores().session, (session) => session.user);
  return (
    <Screen title={t('account.title')}>
      {user ? <SignedInAccount email={user.email} /> : <GuestAccount />}
      <ArCoreDisclosure />
      <LegalLinks />
    </Screen>
  );
}

function GuestAccount() {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Text role="heading" variant="title">
          {t('account.guest.title')}
        </Text>
        <Text color="textSecondary">{t('account.guest.message')}</Text>
        <AccountButtons />
      </Card>
      <Preferences />
      <StorageUsage cloudByteLength={undefined} />
      <PlanComparisonSection currentPlanId={undefined} />
    </>
  );
}

function SignedInAccount({ email }: { email: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { data: account, error, refetch } = useAccount();
  const hasSubscription = account !== undefined && account.plan.id !== 'free';

  return (
    <>
      <OfflineBanner message={t('account.offline')} />
      <View style={styles.identity}>
        <Icon icon={UserRound} color="textSecondary" />
        <Text variant="bodyLarge" style={styles.email}>
          {email ?? t('account.appleAccount')}
        </Text>
      </View>
      <PendingPurchaseNotice />
      {account && <PlanCard account={account} />}
      {!account && !error && <SkeletonGroup heights={[PLAN_CARD_HEIGHT]} />}
      {!account && error && (
        <Notice
          tone="danger"
          title={t('account.loadFailed')}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      <PlanComparisonSection currentPlanId={account?.plan.id} />
      <SubscriptionActions canManage={hasSubscription} />
      <Section title={t('account.sections.business')}>
        <ListGroup>
          <ListRow
            icon={KeyRound}
            label={t('account.apiKeys.title')}
            description={t('account.apiKeys.description')}
            onPress={() => {
              navigation.navigate('ApiKeys');
            }}
          />
        </ListGroup>
      </Section>
      <Preferences />
      <StorageUsage cloudByteLength={account?.usage.storageBytes} />
      <SessionActions hasSubscription={hasSubscription} />
      <PurchaseOutcomeSheet />
    </>
  );
}

function PlanComparisonSection({ currentPlanId }: { currentPlanId: PlanId | undefined }) {
  const { t } = useTranslation();
  const plans = useSubscriptionPlans().data;
  if (!plans) return null;
  return (
    <Section title={t('account.sections.compare')}>
      <PlanComparison plans={plans} currentPlanId={currentPlanId} />
    </Section>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  email: { flex: 1 },
});
