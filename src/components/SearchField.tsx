import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { fontFamily, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();

  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        returnKeyType="search"
        autoCorrect={false}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          variant="plain"
          color="textSecondary"
          onPress={() => {
            onChangeText('');
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: fontFamily.sans,
    fontSize: 17,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
