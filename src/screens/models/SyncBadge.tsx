import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { useSyncBadge } from './useSyncBadge';

/** `isCompact` shows the two states that need no attention as an icon alone, for a picture. */
export function SyncBadge({ modelId, isCompact }: { modelId: string; isCompact?: boolean }) {
  const styles = useStyles();
  const { isSettled, ...badge } = useSyncBadge(modelId);

  if (!isCompact || !isSettled) return <Badge {...badge} />;
  return (
    <View role="img" aria-label={badge.label} style={styles.icon}>
      <Icon icon={badge.icon} color="onModelBackdropSecondary" size={17} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  icon: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.modelBackdrop },
}));
