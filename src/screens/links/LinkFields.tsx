import Lock from 'lucide-react-native/icons/lock';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { FormField, type FormFieldProps } from '@/components/FormField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { parseViewLimit } from '@/domain/link/linkInput';
import { EXPIRY_DAY_OPTIONS, type ExpiryDays } from '@/domain/link/linkRules';
import { spacing } from '@/theme/tokens';

const VIEW_LIMIT_PRESETS = [10, 50, 500, 2_000, 10_000];

type FieldBinding<Values extends FieldValues, Output> = Pick<
  FormFieldProps<Values, Output>,
  'control' | 'name'
>;

interface ExpiryFieldProps {
  label: string;
  value: ExpiryDays;
  onChange: (expiryDays: ExpiryDays) => void;
}

export function ExpiryField({ label, value, onChange }: ExpiryFieldProps) {
  const { t } = useTranslation();
  const options = EXPIRY_DAY_OPTIONS.map((count) => ({
    value: count,
    label: t('links.days', { count }),
  }));
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

interface ViewLimitRange {
  min: number;
  /** Presets above it are shown locked. */
  planMax: number;
  onLockedPress: () => void;
}

export function ViewLimitField<Values extends FieldValues, Output>({
  min,
  planMax,
  onLockedPress,
  ...binding
}: FieldBinding<Values, Output> & ViewLimitRange) {
  const { t } = useTranslation();
  const { field } = useController(binding);

  return (
    <View style={styles.field}>
      <FormField
        {...binding}
        label={t('links.viewLimit.label')}
        hint={t('links.viewLimit.hint', { max: planMax })}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
      <ChipRow>
        {VIEW_LIMIT_PRESETS.filter((value) => value >= min).map((value) => (
          <Chip
            key={value}
            label={t('links.viewLimit.preset', { value })}
            icon={value > planMax ? Lock : undefined}
            isSelected={value > planMax ? undefined : value === parseViewLimit(field.value)}
            onPress={() => {
              if (value > planMax) onLockedPress();
              else field.onChange(String(value));
            }}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function BuyUrlField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormField
      {...binding}
      label={t('links.buyUrl.label')}
      placeholder={t('links.buyUrl.placeholder')}
      hint={t('links.buyUrl.hint')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
