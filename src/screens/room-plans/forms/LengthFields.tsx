import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LengthField } from '@/components/LengthField';
import { formatLengthValue } from '@/domain/length';
import { spacing } from '@/theme/tokens';

import type { LengthForm, LengthSpec } from './useLengthForm';

interface LengthFieldsProps {
  form: LengthForm;
  fields: readonly LengthSpec[];
  focusedField?: LengthSpec;
}

/** Lays out the fields of a `useLengthForm`, two to a row. */
export function LengthFields({ form, fields, focusedField }: LengthFieldsProps) {
  return (
    <View style={styles.grid}>
      {fields.map((spec) => (
        <Controller
          key={spec.name}
          control={form.control}
          name={spec.name}
          defaultValue={formatLengthValue(spec.valueCm, form.unit)}
          render={({ field, fieldState }) => (
            <LengthField
              ref={field.ref}
              label={spec.label}
              unit={form.unit}
              value={field.value}
              error={fieldState.error?.message}
              autoFocus={spec === focusedField}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              onSubmitEditing={form.submit}
              style={styles.field}
            />
          )}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: '40%' },
});
