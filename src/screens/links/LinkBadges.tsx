import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import type { Link } from '@/services/api/types';
import { spacing } from '@/theme/tokens';

import { describeLink, STATUS_APPEARANCES } from './linkDisplay';

export function LinkBadges({ link, serverTimeMs }: { link: Link; serverTimeMs: number }) {
  const { t } = useTranslation();
  const { status, endingCause } = describeLink(link, serverTimeMs, t);

  return (
    <View style={styles.badges}>
      <Badge label={t(`links.status.${status}`)} {...STATUS_APPEARANCES[status]} />
      {endingCause && (
        <Badge label={t(`links.ending.${endingCause}`)} tone="warning" icon={Hourglass} />
      )}
      {status === 'active' && link.shareState === 'failed' && (
        <Badge label={t('links.fileProblem')} tone="danger" icon={TriangleAlert} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
