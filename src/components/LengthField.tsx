import { Platform, StyleSheet } from 'react-native';

import type { LengthUnit } from '@/domain/length';
import { spacing } from '@/theme/tokens';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

// Feet, inches and fractions need ' " and /, which a decimal pad lacks.
const IMPERIAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

/** A text field for a length. The caller keeps the text and reads it with `parseLengthCm`. */
export function LengthField({ unit, ...props }: TextFieldProps & { unit: LengthUnit }) {
  return (
    <TextField
      keyboardType={unit === 'cm' ? 'decimal-pad' : IMPERIAL_KEYBOARD}
      returnKeyType="done"
      autoCorrect={false}
      autoCapitalize="none"
      selectTextOnFocus
      maxLength={24}
      trailing={
        <Text color="textSecondary" style={styles.unit}>
          {unit}
        </Text>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: spacing.md },
});
