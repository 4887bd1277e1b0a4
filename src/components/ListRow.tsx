import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Replaces the chevron of a pressable row; null hides it. */
  trailing?: ReactNode;
  /** What `trailing` shows on a pressable row, in words for a screen reader. */
  trailingLabel?: string;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  description,
  icon,
  trailing,
  trailingLabel,
  onPress,
  isDestructive,
  isDisabled,
}: ListRowProps) {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'textPrimary';
  const chevron = onPress && !isDestructive && (
    <Icon icon={ChevronRight} color="textSecondary" size={18} />
  );

  const content = (
    <>
      {icon && (
        <View style={styles.iconTile}>
          <Icon icon={icon} color={color} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyLarge" color={color}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={label}
      details={[description, trailingLabel]}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows with a hairline between each two. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card isFlush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  iconTile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small + 2,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
  separator: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.border },
}));
