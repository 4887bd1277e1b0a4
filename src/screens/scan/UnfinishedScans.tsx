import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Text } from '@/components/Text';
import {
  computeDaysLeft,
  listRetryableSessions,
  type ScanSession,
} from '@/domain/scan/scanSession';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme/tokens';

import { ButtonRow } from './ButtonRow';

/** The failed and interrupted scans whose photos are still kept, for the Models tab. */
export function UnfinishedScans() {
  const { scanSessions, owner } = useStores();
  const { appLifecycle } = useServices();
  const records = useStore(scanSessions, (state) => state.records);
  const ownerId = useStore(owner, (state) => state.ownerId);
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(
    () =>
      appLifecycle.subscribe(() => {
        setNowMs(Date.now());
      }),
    [appLifecycle],
  );

  return listRetryableSessions(records.values(), ownerId, nowMs).map((session) => (
    <ScanCard key={session.id} session={session} daysLeft={computeDaysLeft(session, nowMs)} />
  ));
}

function ScanCard({ session, daysLeft }: { session: ScanSession; daysLeft: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scanSessions } = useStores();
  const { showSuccess } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, error, captureCount, createdAt } = session;
  const reason = error === 'interrupted' || error === 'cancelled' ? error : 'failed';

  const discard = useMutation({
    mutationFn: () => scanSessions.getState().discardSession(id),
    onSuccess() {
      showSuccess(t('scan.unfinished.discarded'));
    },
  });

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="bodyLargeStrong">{t(`scan.unfinished.titles.${reason}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('scan.unfinished.details', {
              date: format(createdAt, 'MMM d, p'),
              count: captureCount,
            })}
          </Text>
        </View>
        <Badge
          label={t('scan.unfinished.daysLeft', { count: daysLeft })}
          icon={Clock}
          tone={daysLeft === 1 ? 'danger' : 'warning'}
        />
      </View>
      <ButtonRow>
        <Button
          label={t('scan.unfinished.retry')}
          variant="secondary"
          isCompact
          onPress={() => {
            navigation.navigate('ObjectScan', { retrySessionId: id });
          }}
        />
        <Button
          label={t('scan.unfinished.discard')}
          variant="ghost"
          isCompact
          onPress={() => {
            setIsConfirming(true);
          }}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          title={t('scan.stop.title')}
          message={t('scan.unfinished.discardMessage', { count: captureCount })}
          confirmLabel={t('scan.stop.confirm')}
          isDestructive
          isLoading={discard.isPending}
          onConfirm={discard.mutate}
          onClose={() => {
            setIsConfirming(false);
          }}
        >
          <ErrorNotice error={discard.error} />
        </ConfirmSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flexGrow: 1 },
});
