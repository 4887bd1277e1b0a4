import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import QrCode from 'lucide-react-native/icons/qr-code';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Section } from '@/components/Section';
import { SizeFigures } from '@/components/SizeFigures';
import { Text } from '@/components/Text';
import { getTrueSizeCm, type Model } from '@/domain/model/model';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme/tokens';

import { CategoryBadge } from '../CategoryBadge';
import { SyncBadge } from '../SyncBadge';
import { ModelFileActions } from './ModelFileActions';
import { ModelNotices } from './ModelNotices';

export function ModelSummary({ model }: { model: Model }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {model.name}
        </Text>
        <View style={styles.badges}>
          <CategoryBadge categoryId={model.categoryId} />
          <SyncBadge modelId={model.id} />
        </View>
      </View>
      <ModelNotices model={model} />
      <SizeFigures sizeCm={getTrueSizeCm(model)} />
      <OfflineBanner />
      <View style={styles.buttons}>
        <Button
          label={t('models.detail.createLink')}
          icon={QrCode}
          variant="secondary"
          isDisabled={!isOnline}
          style={styles.button}
          onPress={() => {
            navigation.navigate('CreateLink', { modelIds: [model.id] });
          }}
        />
        {model.kind !== 'room' && (
          <Button
            label={t('models.detail.fitCheck')}
            icon={Ruler}
            variant="secondary"
            style={styles.button}
            onPress={() => {
              navigation.navigate('FitCheck', { source: { kind: 'model', modelId: model.id } });
            }}
          />
        )}
      </View>
      {model.notes !== '' && (
        <Section title={t('models.detail.notes')}>
          <Text variant="bodyLarge" selectable>
            {model.notes}
          </Text>
        </Section>
      )}
      <ModelFileActions model={model} />
      <Text variant="caption" color="textSecondary" isCentered>
        {t(`models.detail.added.${model.source}`, { date: format(model.createdAt, 'PP') })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
