import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isConflictError, type Conflict } from '@/domain/fit/conflicts';
import type { Furniture } from '@/domain/fit/obstacles';
import { formatLength } from '@/domain/length';
import { getObjectName } from '@/i18n/objectName';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { useEditorState } from '../editor/editorContext';
import { useEditorConflicts } from './useEditorConflicts';

const MAX_MESSAGE_COUNT = 3;

/** Says why the dragged or selected item does not fit, or else how many others do not. */
export function FitMessages() {
  const { t } = useTranslation();
  const styles = useStyles();
  const unit = useEditorState((state) => state.unit);
  const select = useEditorState((state) => state.select);
  const isIdle = useEditorState(
    ({ tool, selection, draft }) => tool === 'select' && !selection && !draft,
  );
  const { misplacedItems, liveConflicts } = useEditorConflicts();
  const [firstMisplaced] = misplacedItems;

  const getName = (furniture: Furniture) =>
    'name' in furniture ? furniture.name : getObjectName(t, furniture);

  function describeConflict(conflict: Conflict): string {
    switch (conflict.kind) {
      case 'crossesWall':
        return t('fit.conflicts.crossesWall', { length: formatLength(conflict.overlapCm, unit) });
      case 'blocksDoor':
        return t('fit.conflicts.blocksDoor');
      case 'tooTall':
        return t('fit.conflicts.tooTall', { length: formatLength(conflict.excessCm, unit) });
      case 'overlaps':
        return t('fit.conflicts.overlaps', {
          name: getName(conflict.furniture),
          length: formatLength(conflict.overlapCm, unit),
        });
      case 'tucked':
        return t('fit.conflicts.tucked', { name: getName(conflict.furniture) });
    }
  }

  if (isIdle && firstMisplaced) {
    const label = t('fit.conflicts.count', { count: misplacedItems.length });
    return (
      <Touchable
        label={label}
        onPress={() => select({ kind: 'placement', id: firstMisplaced.id })}
        style={styles.button}
      >
        <MessagePill text={label} isError />
      </Touchable>
    );
  }

  const messages = new Map(
    liveConflicts.map((conflict) => [describeConflict(conflict), isConflictError(conflict)]),
  );
  return [...messages]
    .slice(0, MAX_MESSAGE_COUNT)
    .map(([text, isError], index) => <MessagePill key={index} text={text} isError={isError} />);
}

function MessagePill({ text, isError }: { text: string; isError: boolean }) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.pill}>
      <Icon icon={isError ? TriangleAlert : Info} color={isError ? 'danger' : 'info'} size={16} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignSelf: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
