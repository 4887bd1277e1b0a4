import { Image } from 'expo-image';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatSize } from '@/domain/length';
import type { Sample } from '@/domain/sample/sample';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

export function FeaturedSample({ sample, onPress }: { sample: Sample; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sizeText = formatSize(sample.sizeCm, useLengthUnit());

  return (
    <Touchable
      label={t('explore.featuredLabel', { name: sample.name })}
      details={[sizeText]}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Text variant="overline" color="onModelBackdropSecondary" maxFontSizeMultiplier={1.3}>
          {t('explore.featured')}
        </Text>
        <Text variant="title" color="onModelBackdrop" maxFontSizeMultiplier={1.1}>
          {sample.name}
        </Text>
        <Text variant="caption" color="onModelBackdropSecondary" maxFontSizeMultiplier={1.3}>
          {sizeText}
        </Text>
        <View style={styles.arrow}>
          <Icon icon={ArrowRight} color="onAccent" />
        </View>
      </View>
      <Image
        source={sample.assets.thumbnail}
        alt=""
        accessibilityLabel=""
        contentFit="contain"
        style={styles.picture}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.modelBackdrop,
  },
  texts: { flex: 1, gap: spacing.xs, paddingVertical: spacing.page, paddingLeft: spacing.page },
  arrow: {
    alignSelf: 'flex-start',
    marginTop: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  picture: { width: '54%', aspectRatio: 1 },
}));
