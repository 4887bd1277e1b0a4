import Check from 'lucide-react-native/icons/check';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

export function SelectionMark({
  isSelected,
  style,
}: {
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected, style]}>
      {isSelected && <Icon icon={Check} color="onAccent" size={16} />}
    </View>
  );
}

export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
