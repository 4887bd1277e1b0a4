import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Text } from '@/components/Text';
import { getCurrentStatus } from '@/domain/link/linkRules';
import { useLinks } from '@/hooks/queries/linkQueries';
import type { Link } from '@/services/api/types';
import { spacing } from '@/theme/tokens';

import { CopyableText } from './detail/CopyableText';
import { LinkFigures } from './detail/LinkFigures';
import { LinkNotice } from './detail/LinkNotice';
import { LINK_SHEETS, type LinkSheetName } from './detail/LinkSheets';
import { ModelUploadNotice } from './detail/ModelUploadNotice';
import { QrCodeCard } from './detail/QrCodeCard';
import { useLinkActions } from './detail/useLinkActions';
import { ViewsChart } from './detail/ViewsChart';
import { LinkBadges } from './LinkBadges';
import { LinkThumbnail } from './LinkThumbnail';
import { useServerTimeMs } from './useServerTime';

const SKELETON_HEIGHTS = [300, 44, 60, 96];

export function LinkDetailScreen({ linkId }: { linkId: string }) {
  const { t } = useTranslation();
  const { data: links, error, refetch } = useLinks(linkId);
  const link = links?.find(({ id }) => id === linkId);

  if (link) return <LinkDetail link={link} />;
  return (
    <Screen title={t('links.detail.title')}>
      {links && (
        <EmptyState
          icon={Unlink}
          title={t('links.detail.missingTitle')}
          message={t('links.detail.missingMessage')}
        />
      )}
      {!links && error && (
        <ErrorState
          title={t('links.detail.loadFailed')}
          error={error}
          onRetry={() => void refetch()}
        />
      )}
      {!links && !error && <SkeletonGroup heights={SKELETON_HEIGHTS} />}
    </Screen>
  );
}

function LinkDetail({ link }: { link: Link }) {
  const { t } = useTranslation();
  const serverTimeMs = useServerTimeMs();
  const status = getCurrentStatus(link, serverTimeMs);
  const [sheetName, setSheetName] = useState<LinkSheetName | null>(null);
  const { primaryAction, otherActions } = useLinkActions(link, status, setSheetName);
  const OpenSheet = sheetName && LINK_SHEETS[sheetName];
  const isRevoked = status === 'revoked';

  return (
    <Screen
      title={t('links.detail.title')}
      headerActions={
        <View style={styles.badges}>
          <LinkBadges link={link} serverTimeMs={serverTimeMs} />
        </View>
      }
      footer={primaryAction && <Button {...primaryAction} />}
    >
      <OfflineBanner message={t('links.offline')} />
      <LinkNotice link={link} status={status} />
      <ModelUploadNotice modelId={link.modelId} />
      <View style={styles.summary}>
        {isRevoked ? (
          <View style={styles.model}>
            <LinkThumbnail modelId={link.modelId} width={88} />
            <Text variant="heading" style={styles.modelName}>
              {link.modelName}
            </Text>
          </View>
        ) : (
          <>
            <QrCodeCard link={link} />
            <CopyableText
              text={link.url}
              copyLabel={t('links.detail.copyLink')}
              copiedMessage={t('links.detail.linkCopied')}
            />
          </>
        )}
        <LinkFigures link={link} serverTimeMs={serverTimeMs} />
        {/* It disappears within seconds, so above the QR code it would move the code mid-scan. */}
        {status === 'active' && link.shareState === 'preparing' && (
          <Notice message={t('links.detail.notices.preparing')} />
        )}
      </View>
      <Section title={t('links.chart.title')}>
        <ViewsChart linkId={link.id} />
      </Section>
      {!isRevoked && (
        <>
          <Section title={t('links.detail.embed')}>
            <CopyableText
              text={link.embedSnippet}
              isCode
              copyLabel={t('links.detail.copyEmbed')}
              copiedMessage={t('links.detail.embedCopied')}
            />
          </Section>
          <Section title={t('links.detail.manage')}>
            <ListGroup>
              {otherActions.map((action) => (
                <ListRow key={action.label} trailing={null} {...action} />
              ))}
            </ListGroup>
          </Section>
        </>
      )}
      {OpenSheet && (
        <OpenSheet
          link={link}
          onClose={() => {
            setSheetName(null);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1, paddingRight: spacing.md },
  summary: { gap: spacing.md },
  model: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  modelName: { flex: 1 },
});
