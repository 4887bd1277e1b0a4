import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import {
  canFinishRoom,
  canFinishScan,
  type RoomScanEvent,
  type RoomScanFlow,
} from '@/domain/scan/roomScanFlow';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { ButtonRow } from '../ButtonRow';
import { FigureRow } from '../FigureRow';
import { useCountFigures } from '../useCountFigures';

interface RoomControlsProps {
  flow: RoomScanFlow;
  dispatch: (event: RoomScanEvent) => void;
  onStartRoom: () => void;
}

export function RoomControls({ flow, dispatch, onStartRoom }: RoomControlsProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const figures = useCountFigures(flow.counts);
  const { step } = flow;
  const roomCount = flow.rooms.length;
  const finishScan = () => {
    dispatch({ type: 'finishScan' });
  };

  if (step === 'failed') {
    return (
      <>
        <Notice tone="danger" title={t('scan.room.failed')} message={getErrorMessage(flow.error)} />
        <Button label={t('scan.room.scanAgain')} onPress={onStartRoom} />
        {roomCount > 0 && (
          <Button
            label={t('scan.room.useRooms', { count: roomCount })}
            variant="secondary"
            onPress={finishScan}
          />
        )}
      </>
    );
  }

  const isRoomFinished = step === 'betweenRooms' || step === 'merging';
  return (
    <>
      <Text variant="overline" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
        {isRoomFinished
          ? t('scan.room.roomsScanned', { count: roomCount })
          : t('scan.room.roomNumber', { number: roomCount + 1 })}
      </Text>
      {!isRoomFinished && <FigureRow figures={figures} />}
      {step === 'betweenRooms' ? (
        <ButtonRow>
          <Button label={t('common.done')} variant="secondary" onPress={finishScan} />
          <Button label={t('scan.room.scanNextRoom')} onPress={onStartRoom} />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            label={t('scan.room.nextRoom')}
            variant="secondary"
            isDisabled={!canFinishRoom(flow)}
            isLoading={step === 'finishingRoom'}
            onPress={() => {
              dispatch({ type: 'finishRoom' });
            }}
          />
          <Button
            label={t('common.done')}
            isDisabled={!canFinishScan(flow)}
            isLoading={step === 'finishingLastRoom' || step === 'merging'}
            onPress={finishScan}
          />
        </ButtonRow>
      )}
    </>
  );
}
