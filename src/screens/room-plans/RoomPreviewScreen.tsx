import { useNavigation } from '@react-navigation/native';
import Box from 'lucide-react-native/icons/box';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Notice } from '@/components/Notice';
import { PinnedFooter } from '@/components/PinnedFooter';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { formatRoomsArea } from '@/domain/roomPlan/drawing/annotations';
import type { RoomPlan } from '@/domain/roomPlan/roomPlan';
import { buildFloorTopology } from '@/domain/roomPlan/rooms';
import { useServices } from '@/hooks/useAppContext';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { PlanThumbnail } from './drawing/PlanThumbnail';
import { useRoomFile } from './preview/useRoomFile';
import { RoomPlanGate } from './RoomPlanGate';

export function RoomPreviewScreen({ roomPlanId }: { roomPlanId: string }) {
  return (
    <RoomPlanGate roomPlanId={roomPlanId}>
      {(plan) =>
        plan.walls.length + plan.placements.length === 0 ? (
          <EmptyRoom plan={plan} />
        ) : (
          <RoomPreview plan={plan} />
        )
      }
    </RoomPlanGate>
  );
}

function EmptyRoom({ plan }: { plan: RoomPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={plan.name}>
      <EmptyState
        icon={Box}
        title={t('roomPlans.preview.emptyTitle')}
        message={t('roomPlans.preview.emptyMessage')}
      >
        <Button
          label={t('roomPlans.preview.backToPlan')}
          onPress={() => {
            navigation.goBack();
          }}
        />
      </EmptyState>
    </Screen>
  );
}

function RoomPreview({ plan }: { plan: RoomPlan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { ModelPreview } = useServices().modelEngine;
  const { roomFile, error: buildError, progress, rebuild } = useRoomFile(plan);
  const [previewError, setPreviewError] = useState<unknown>(null);
  const [loadedPath, setLoadedPath] = useState<string | null>(null);
  const topology = useMemo(() => buildFloorTopology(plan), [plan]);

  const error: unknown = buildError ?? previewError;
  if (error !== null) {
    return (
      <Screen title={plan.name}>
        <ErrorState
          title={t('roomPlans.preview.failed')}
          error={error}
          onRetry={() => {
            setPreviewError(null);
            rebuild();
          }}
        />
      </Screen>
    );
  }

  function openAr() {
    if (!roomFile) return;
    const { path, format, sizeCm } = roomFile;
    navigation.navigate('ArPlacement', {
      source: { kind: 'file', name: plan.name, path, format, sizeCm, scale: 1, isRoom: true },
    });
  }

  const counts = [
    t('roomPlans.list.rooms', { count: topology.rooms.length }),
    ...(plan.placements.length > 0
      ? [t('roomPlans.preview.items', { count: plan.placements.length })]
      : []),
  ];
  return (
    <View style={styles.screen}>
      <ScreenHeader title={plan.name} />
      <View style={styles.stage}>
        {roomFile && (
          <ModelPreview
            key={roomFile.path}
            path={roomFile.path}
            mode="room"
            accessibilityLabel={t('roomPlans.preview.model', { name: plan.name })}
            onLoad={() => {
              setLoadedPath(roomFile.path);
            }}
            onError={setPreviewError}
          />
        )}
        {roomFile?.path !== loadedPath && (
          <View style={StyleSheet.absoluteFill}>
            <PlanThumbnail layout={plan} topology={topology} style={styles.placeholder} />
            <Card style={styles.progress}>
              <Text variant="bodyStrong">{t('roomPlans.preview.building')}</Text>
              <ProgressBar label={t('roomPlans.preview.building')} fraction={progress} />
              <Button
                label={t('common.cancel')}
                variant="ghost"
                isCompact
                onPress={() => {
                  navigation.goBack();
                }}
              />
            </Card>
          </View>
        )}
      </View>
      <PinnedFooter>
        {roomFile && roomFile.missingModelNames.length > 0 && (
          <Notice
            message={t('roomPlans.preview.missingModels', {
              name: roomFile.missingModelNames[0] ?? '',
              count: roomFile.missingModelNames.length,
            })}
          />
        )}
        <View style={styles.summary}>
          <Text variant="title">{formatRoomsArea(topology.rooms, plan.unit)}</Text>
          <Text color="textSecondary">{counts.join(' · ')}</Text>
        </View>
        <Button
          label={t('roomPlans.preview.viewInAr')}
          icon={Rotate3d}
          isDisabled={!roomFile}
          onPress={openAr}
        />
      </PinnedFooter>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  stage: { flex: 1, backgroundColor: colors.modelBackdrop },
  placeholder: { flex: 1 },
  progress: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    bottom: spacing.page,
    paddingBottom: spacing.xs,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
