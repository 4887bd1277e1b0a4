import { useNavigation } from '@react-navigation/native';
import LayoutPanelLeft from 'lucide-react-native/icons/layout-panel-left';
import PackageX from 'lucide-react-native/icons/package-x';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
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
import { useToast } from '@/hooks/useToast';
import { radius } from '@/theme/tokens';

import { NewPlanSheet } from '../list/NewPlanSheet';
import { describeRoomChoice } from './describeRoomChoice';
import { FitResult } from './FitResult';
import { useFitSubject, type FitSource, type FitSubject } from './useFitSubject';
import { useRoomChoices } from './useRoomChoices';

export function FitCheckScreen({ source }: { source: FitSource }) {
  const { t } = useTranslation();
  const subject = useFitSubject(source);

  if (subject) return <FitCheck subject={subject} />;
  return (
    <Screen title={t('fit.check.title')}>
      <EmptyState
        icon={PackageX}
        title={t('fit.check.missingTitle')}
        message={t('fit.check.missingMessage')}
      />
    </Screen>
  );
}

function FitCheck({ subject }: { subject: FitSubject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choices = useRoomChoices();
  // With no key the latest plan is checked, so clearing it selects the room that is added next.
  const [chosenKey, setChosenKey] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const choice = choices.find(({ key }) => key === chosenKey) ?? choices[0];

  const scanAction = {
    icon: ScanLine,
    label: t('fit.check.scanRoom'),
    onPress: () => {
      setChosenKey(undefined);
      navigation.navigate('RoomScan', { isForFitCheck: true });
    },
  };
  const typeAction = {
    icon: Ruler,
    label: t('fit.check.typeRoom'),
    onPress: () => setIsTyping(true),
  };
  const roomActions = choices.map((option) => ({
    icon: LayoutPanelLeft,
    ...describeRoomChoice(option),
    onPress: () => setChosenKey(option.key),
  }));

  return (
    <>
      {choice ? (
        <FitResult
          key={choice.key}
          subject={subject}
          choice={choice}
          onChangeRoom={() => setIsChoosing(true)}
        />
      ) : (
        <Screen title={t('fit.check.title')}>
          <NoRoomsState>
            <Button {...scanAction} />
            <Button {...typeAction} variant="secondary" />
          </NoRoomsState>
        </Screen>
      )}
      <ActionSheet
        isVisible={isChoosing}
        title={t('fit.check.pickRoom')}
        actions={[...roomActions, scanAction, typeAction]}
        onClose={() => setIsChoosing(false)}
      />
      {isTyping && (
        <NewPlanSheet
          initialShape="rectangle"
          onCreated={({ id, areaM2 }) => {
            setChosenKey(undefined);
            if (areaM2 === null) navigation.navigate('PlanEditor', { roomPlanId: id });
          }}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}

function NoRoomsState({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { status, load } = useStore(useStores().roomPlans);

  if (status === 'loading') return <Skeleton style={styles.skeleton} />;
  if (status === 'error') {
    return (
      <ErrorState
        title={t('fit.check.loadFailed')}
        error={null}
        onRetry={() => void load().catch(showError)}
      />
    );
  }
  return (
    <EmptyState
      icon={Ruler}
      title={t('fit.check.noRoomsTitle')}
      message={t('fit.check.noRoomsMessage')}
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 360, borderRadius: radius.card },
});
