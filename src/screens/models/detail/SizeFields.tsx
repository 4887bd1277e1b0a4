import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LengthField } from '@/components/LengthField';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { formatLength, formatLengthValue } from '@/domain/length';
import { MAX_MODEL_SCALE, MIN_MODEL_SCALE } from '@/domain/model/model';
import type { ScaleField } from '@/domain/model/modelScale';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { spacing } from '@/theme/tokens';

import type { ModelForm } from './useModelForm';

const SIDES = [
  { field: 'widthCm', labelKey: 'common.width' },
  { field: 'depthCm', labelKey: 'common.depth' },
  { field: 'heightCm', labelKey: 'common.height' },
] as const;

/** The three sides and the scale. The field typed in last determines the other three. */
export function SizeFields({ form }: { form: ModelForm }) {
  const { t } = useTranslation();
  const unit = useLengthUnit();
  const { scaleInput, scaleError, sizeCm, trueSizeCm } = form;
  // "1" on the way to "120" is out of range, so an error waits until typing ends.
  const [isTyping, setIsTyping] = useState(false);

  function getErrorText(field: ScaleField): string {
    if (scaleError === 'unreadable') {
      return t(
        field === 'percent' ? 'models.edit.percentUnreadable' : `common.lengthUnreadable.${unit}`,
      );
    }
    if (field === 'percent') return t('models.edit.percentOutOfRange');
    return t('models.edit.lengthOutOfRange', {
      min: formatLength(sizeCm[field] * MIN_MODEL_SCALE, unit),
      max: formatLength(sizeCm[field] * MAX_MODEL_SCALE, unit),
    });
  }

  function getFieldProps(field: ScaleField, derivedText: string) {
    const isTypedField = scaleInput?.field === field;
    const hasError = isTypedField && scaleError && (!isTyping || form.formState.isSubmitted);
    return {
      value: isTypedField ? scaleInput.text : derivedText,
      error: hasError ? getErrorText(field) : undefined,
      style: styles.field,
      onChangeText(text: string) {
        setIsTyping(true);
        form.setValue('scaleInput', { field, text }, { shouldDirty: true });
      },
      onBlur() {
        setIsTyping(false);
      },
    };
  }

  return (
    <Section title={t('models.edit.size')}>
      <View style={styles.grid}>
        {SIDES.map(({ field, labelKey }) => (
          <LengthField
            key={field}
            label={t(labelKey)}
            unit={unit}
            // No scale changes a side of 0.
            editable={sizeCm[field] > 0}
            {...getFieldProps(field, formatLengthValue(trueSizeCm[field], unit))}
          />
        ))}
        <TextField
          label={t('models.edit.scale')}
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={12}
          trailing={
            <Text color="textSecondary" style={styles.percent}>
              %
            </Text>
          }
          {...getFieldProps('percent', String(Math.round(form.scale * 1000) / 10))}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('models.edit.sizeHint')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexBasis: '40%', flexGrow: 1 },
  percent: { paddingRight: spacing.md },
});
