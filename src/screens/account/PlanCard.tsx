import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Account } from '@/services/api/types';
import { spacing } from '@/theme/tokens';

export function PlanCard({ account: { plan, usage, subscription } }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFree = plan.id === 'free';
  const isOverLimit =
    usage.cloudModelCount > plan.maxCloudModels || usage.activeLinkCount > plan.maxActiveLinks;

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="title">
          {t('account.planCard.title', { plan: t(`account.planNames.${plan.id}`) })}
        </Text>
        <Text color="textSecondary">
          {subscription?.expiresAt
            ? t(`account.planCard.${getRenewalKey(subscription.willRenew)}`, {
                date: format(subscription.expiresAt, 'PP'),
              })
            : t(`account.plans.audiences.${plan.id}`)}
        </Text>
      </View>
      <UsageMeter
        label={t('account.limits.maxCloudModels')}
        used={usage.cloudModelCount}
        limit={plan.maxCloudModels}
      />
      <UsageMeter
        label={t('account.limits.maxActiveLinks')}
        used={usage.activeLinkCount}
        limit={plan.maxActiveLinks}
      />
      {isOverLimit && <Notice tone="warning" message={t('account.planCard.overLimit')} />}
      <Button
        label={t(isFree ? 'account.planCard.upgrade' : 'account.planCard.change')}
        variant={isFree ? 'primary' : 'secondary'}
        onPress={() => {
          navigation.navigate('Plans');
        }}
      />
    </Card>
  );
}

function getRenewalKey(willRenew: boolean | null) {
  if (willRenew === null) return 'paidUntil';
  return willRenew ? 'renews' : 'ends';
}

function UsageMeter({ label, used, limit }: { label: string; used: number; limit: number }) {
  const { t } = useTranslation();
  const isFull = used >= limit;
  return (
    <View style={styles.meter}>
      <View style={styles.meterTexts}>
        <Text color="textSecondary">{label}</Text>
        <Text variant="bodyStrong" color={isFull ? 'warning' : 'textPrimary'}>
          {t('account.planCard.usage', { used, limit })}
        </Text>
      </View>
      <ProgressBar label={label} fraction={used / limit} tone={isFull ? 'warning' : 'accent'} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  meter: { gap: 6 },
  meterTexts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
