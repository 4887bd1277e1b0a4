import { ActivityIndicator, View } from 'react-native';

import { radius } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { Touchable } from './Touchable';

interface ShutterButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export const SHUTTER_SIZE = 72;

export function ShutterButton({
  label,
  onPress,
  isDisabled = false,
  isBusy = false,
}: ShutterButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.background} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: colors.textPrimary,
    backgroundColor: colors.overlay,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.textPrimary,
  },
}));
