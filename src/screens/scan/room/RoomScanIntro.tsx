import DoorOpen from 'lucide-react-native/icons/door-open';
import Footprints from 'lucide-react-native/icons/footprints';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useCaptureSupport } from '@/hooks/useCaptureSupport';

import { ScanIllustration } from '../ScanIllustration';
import { OtherWays, type OtherWaysProps } from './OtherWays';
import { UnsavedScanNotice } from './UnsavedScanNotice';

interface RoomScanIntroProps extends OtherWaysProps {
  onScan: () => void;
}

const TIPS = [
  { name: 'light', icon: Sun },
  { name: 'pace', icon: Footprints },
  { name: 'rooms', icon: DoorOpen },
] as const;

export function RoomScanIntro({ onScan, ...otherWaysProps }: RoomScanIntroProps) {
  const { t } = useTranslation();
  const isSupported = useCaptureSupport('roomCapture');
  const title = t('scan.room.title');
  const otherWays = <OtherWays {...otherWaysProps} />;

  if (isSupported === undefined) return <Screen title={title}>{null}</Screen>;
  if (!isSupported) {
    return (
      <Screen title={title}>
        <ScanIllustration subject="room" />
        <Notice title={t('scan.room.noLidarTitle')} message={t('scan.room.noLidarMessage')} />
        {otherWays}
      </Screen>
    );
  }

  return (
    <Screen title={title} footer={<Button label={t('scan.room.start')} onPress={onScan} />}>
      <UnsavedScanNotice onRecovered={otherWaysProps.onImported} />
      <ScanIllustration subject="room" />
      <Text variant="bodyLarge" color="textSecondary">
        {t('scan.room.intro')}
      </Text>
      <ListGroup>
        {TIPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`scan.room.tips.${name}.title`)}
            description={t(`scan.room.tips.${name}.text`)}
          />
        ))}
      </ListGroup>
      <Section title={t('scan.room.otherWays')}>{otherWays}</Section>
    </Screen>
  );
}
