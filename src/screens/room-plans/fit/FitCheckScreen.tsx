import { useNavigation } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useStores } from '@/hooks/useAppContext';
import { radius } from '@/theme/tokens';

import { NewPlanSheet } from '../list/NewPlanSheet';
import { describeRoomChoice } from './describeRoomChoice';
import { FitResult } from './FitResult';
import { useFitSubject, type FitSource } from './useFitSubject';
import { useRoomChoices } from './useRoomChoices';

export function FitCheckScreen({ source }: { source: FitSource }) {
  const { t } = useTranslation();
  const subject = useFitSubject(source);
  const choices = useRoomChoices();
  const [chosenKey, setChosenKey] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const choice = choices.find(({ key }) => key === chosenKey) ?? choices[0];

  if (!subject || !choice) {
    return (
      <Screen title={t('fit.check.title')}>
        {subject ? (
          <NoRoomsState />
        ) : (
          <EmptyState
            icon={PackageX}
            title={t('fit.check.missingTitle')}
            message={t('fit.check.missingMessage')}
          />
        )}
      </Screen>
    );
  }

  return (
    <>
      <FitResult
        key={choice.key}
        subject={subject}
        choice={choice}
        onChangeRoom={choices.length > 1 ? () => setIsChoosing(true) : undefined}
      />
      <ActionSheet
        isVisible={isChoosing}
        title={t('fit.check.pickRoom')}
        actions={choices.map((option) => ({
          ...describeRoomChoice(option),
          onPress: () => setChosenKey(option.key),
        }))}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

function NoRoomsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, load } = useStore(useStores().roomPlans);
  const [isCreating, setIsCreating] = useState(false);

  if (status === 'loading') return <Skeleton style={styles.skeleton} />;
  if (status === 'error')
    return (
      <ErrorState title={t('fit.check.loadFailed')} error={null} onRetry={() => void load()} />
    );
  return (
    <>
      <EmptyState
        icon={Ruler}
        title={t('fit.check.noRoomsTitle')}
        message={t('fit.check.noRoomsMessage')}
      >
        <Button
          icon={ScanLine}
          label={t('roomPlans.scanRoom')}
          onPress={() => navigation.navigate('RoomScan')}
        />
        <Button
          icon={Ruler}
          label={t('fit.check.typeRoom')}
          variant="secondary"
          onPress={() => setIsCreating(true)}
        />
      </EmptyState>
      {isCreating && <NewPlanSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 360, borderRadius: radius.card },
});
