import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanId, SubscriptionPlan } from '@/services/api/types';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Card } from './Card';
import { Text } from './Text';

const COMPARED_LIMITS = ['maxCloudModels', 'maxActiveLinks', 'maxViewsPerLink', 'apiKeys'] as const;
/** Four columns share the screen's width, so their text cannot grow as far as body text does. */
const MAX_FONT_SCALE = 1.1;

export type ComparedLimit = (typeof COMPARED_LIMITS)[number];

interface PlanComparisonProps {
  plans: readonly SubscriptionPlan[];
  currentPlanId: PlanId | undefined;
  emphasizedLimit?: ComparedLimit;
}

export function PlanComparison({ plans, currentPlanId, emphasizedLimit }: PlanComparisonProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function formatLimit(plan: SubscriptionPlan, limit: ComparedLimit): string {
    if (limit !== 'apiKeys') return t('account.limits.value', { value: plan[limit] });
    return t(plan.id === 'business' ? 'account.limits.included' : 'account.limits.excluded');
  }

  return (
    <Card isFlush>
      <View aria-hidden style={[styles.row, styles.header]}>
        <View style={styles.label} />
        {plans.map(({ id }) => (
          <View key={id} style={styles.cell}>
            <Text
              variant="bodyStrong"
              color={id === currentPlanId ? 'accentText' : 'textPrimary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              isCentered
            >
              {t(`account.planNames.${id}`)}
            </Text>
            {id === currentPlanId && (
              <Text
                variant="caption"
                color="accentText"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                isCentered
              >
                {t('account.plans.current')}
              </Text>
            )}
          </View>
        ))}
      </View>
      {COMPARED_LIMITS.map((limit) => {
        const variant = limit === emphasizedLimit ? 'bodyStrong' : 'body';
        const values = plans.map(
          (plan) => `${t(`account.planNames.${plan.id}`)} ${formatLimit(plan, limit)}`,
        );
        return (
          <View
            key={limit}
            accessible
            role="group"
            aria-label={`${t(`account.limits.${limit}`)}: ${values.join(', ')}`}
            style={[styles.row, styles.divided, limit === emphasizedLimit && styles.emphasized]}
          >
            <Text
              variant={variant}
              color={limit === emphasizedLimit ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.label}
            >
              {t(`account.limits.${limit}`)}
            </Text>
            {plans.map((plan) => (
              <Text
                key={plan.id}
                variant={variant}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                isCentered
                style={styles.cell}
              >
                {formatLimit(plan, limit)}
              </Text>
            ))}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  header: { alignItems: 'flex-start' },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  emphasized: { backgroundColor: colors.surfaceRaised },
  label: { flex: 1.5 },
  cell: { flex: 1 },
}));
