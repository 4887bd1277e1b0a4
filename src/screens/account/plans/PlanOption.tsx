import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { SubscriptionPlan } from '@/services/api/types';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

const LIMIT_NAMES = ['maxCloudModels', 'maxActiveLinks', 'maxViewsPerLink'] as const;
const RADIO_SIZE = 20;

interface PlanOptionProps {
  plan: SubscriptionPlan;
  /** Undefined until the app store has answered. */
  price: string | undefined;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, price, isCurrent, isSelected, onPress }: PlanOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`account.planNames.${plan.id}`);
  const limits = LIMIT_NAMES.map((limit) => ({
    value: t('account.limits.value', { value: plan[limit] }),
    label: t(`account.plans.shortLimits.${limit}`, { count: plan[limit] }),
  }));

  return (
    <Touchable
      role="radio"
      label={[name, price, isCurrent && t('account.plans.current')].filter(Boolean).join(', ')}
      details={limits.map(({ value, label }) => `${value} ${label}`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View>
        <View style={styles.heading}>
          <View style={[styles.radio, isSelected && styles.selectedRadio]} />
          <Text variant="heading">{name}</Text>
          {isCurrent && (
            <View>
              <Badge label={t('account.plans.current')} tone="success" />
            </View>
          )}
          <Text variant="bodyStrong" style={styles.price}>
            {price}
          </Text>
        </View>
        <Text color="textSecondary" style={styles.audience}>
          {t(`account.plans.audiences.${plan.id}`)}
        </Text>
      </View>
      <View style={styles.limits}>
        {limits.map(({ value, label }) => (
          <View key={label} style={styles.limit}>
            <Text variant="bodyLargeStrong" maxFontSizeMultiplier={1.5}>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  radio: {
    width: RADIO_SIZE,
    height: RADIO_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedRadio: { borderWidth: 6, borderColor: colors.accent },
  audience: { marginLeft: RADIO_SIZE + spacing.sm },
  price: { marginLeft: 'auto' },
  limits: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  limit: { flex: 1 },
}));
