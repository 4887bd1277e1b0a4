import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { LinkStatus } from '@/domain/link/linkRules';
import type { Link } from '@/services/api/types';

import { STATUS_APPEARANCES } from '../linkDisplay';

const FAILURE_CAUSES: Record<string, 'damaged' | 'external' | 'unsupported' | 'tooComplex'> = {
  file_corrupt: 'damaged',
  no_geometry: 'damaged',
  external_reference: 'external',
  unsupported_extension: 'unsupported',
  unsupported_texture: 'unsupported',
  too_complex: 'tooComplex',
  out_of_memory: 'tooComplex',
  timeout: 'tooComplex',
};

/** Says why visitors cannot see the model, and what the owner can do about it. */
export function LinkNotice({ link, status }: { link: Link; status: LinkStatus }) {
  const { t } = useTranslation();

  if (status !== 'active') {
    return <Notice {...STATUS_APPEARANCES[status]} message={t(`links.detail.notices.${status}`)} />;
  }
  if (link.shareState === 'failed') {
    const cause = FAILURE_CAUSES[link.shareFailureCode ?? ''] ?? 'internal';
    return (
      <Notice
        tone="danger"
        title={t('links.detail.failedTitle')}
        message={t(`links.detail.failures.${cause}`)}
      />
    );
  }
  return null;
}
