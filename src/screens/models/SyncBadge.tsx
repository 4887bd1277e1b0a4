import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { spacing } from '@/theme/tokens';

import { useSyncBadge } from './useSyncBadge';

/** `isCompact` shows the two states that need no attention as an icon alone, for a picture. */
export function SyncBadge({ modelId, isCompact }: { modelId: string; isCompact?: boolean }) {
  const { isSettled, ...badge } = useSyncBadge(modelId);

  if (!isCompact || !isSettled) return <Badge {...badge} />;
  return (
    <View role="img" aria-label={badge.label} style={{ padding: spacing.xs }}>
      <Icon icon={badge.icon} color="onModelBackdropSecondary" size={17} />
    </View>
  );
}
