import { Image } from 'expo-image';
import Ruler from 'lucide-react-native/icons/ruler';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ViewItem } from '@/domain/viewItem/viewItem';
import { formatViewItemSize } from '@/domain/viewItem/viewItemSize';
import { useServices } from '@/hooks/useAppContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { radius, spacing } from '@/theme/tokens';

import { useViewItemLabel } from './useViewItemLabel';

interface FavoriteCardProps {
  item: ViewItem;
  onPlace: () => void;
  onCheckFit: () => void;
  onRemove: () => void;
}

export const FAVORITE_CARD_HEIGHT = 60;

export function FavoriteCard({ item, onPlace, onCheckFit, onRemove }: FavoriteCardProps) {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const unit = useLengthUnit();
  const itemLabel = useViewItemLabel()(item);

  return (
    <Card isFlush style={styles.card}>
      <Touchable
        label={t('view.favorites.place', { item: itemLabel })}
        onPress={onPlace}
        style={styles.body}
      >
        <Image
          source={{ uri: fileStorage.getUri(item.imageUri) }}
          alt=""
          accessibilityLabel=""
          style={[styles.image, item.mode === 'clock' && styles.round]}
        />
        <View>
          <Text variant="bodyStrong">{t(`view.modes.${item.mode}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatViewItemSize(item.mode, item, unit)}
          </Text>
        </View>
      </Touchable>
      {item.mode === 'rug' && (
        <IconButton
          icon={Ruler}
          label={t('view.favorites.checkFit', { item: itemLabel })}
          variant="plain"
          color="textSecondary"
          onPress={onCheckFit}
        />
      )}
      <IconButton
        icon={X}
        label={t('view.favorites.remove', { item: itemLabel })}
        variant="plain"
        color="textSecondary"
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: FAVORITE_CARD_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
    paddingLeft: 6,
  },
  image: { width: 46, height: 46, borderRadius: radius.small + 2 },
  round: { borderRadius: radius.pill },
});
