import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { formatByteLength } from '@/domain/byteLength';
import type { Model } from '@/domain/model/model';

import { ReplaceFileSheet } from '../import/ReplaceFileSheet';
import { DeleteModelSheet } from './DeleteModelSheet';
import { ExportSheet } from './ExportSheet';

export function ModelFileActions({ model }: { model: Model }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'export' | 'replace' | 'delete' | null>(null);

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <Section title={t('models.detail.file')}>
      <ListGroup>
        <ListRow
          icon={Share}
          label={t('models.detail.export')}
          description={`${model.format.toUpperCase()} · ${formatByteLength(model.byteLength)}`}
          onPress={() => {
            setOpenSheet('export');
          }}
        />
        <ListRow
          icon={RefreshCw}
          label={t('models.detail.replace')}
          description={t('models.detail.replaceHint')}
          onPress={() => {
            setOpenSheet('replace');
          }}
        />
        <ListRow
          icon={Trash}
          label={t('models.detail.delete')}
          isDestructive
          onPress={() => {
            setOpenSheet('delete');
          }}
        />
      </ListGroup>
      {openSheet === 'export' && <ExportSheet model={model} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteModelSheet model={model} onClose={closeSheet} />}
      {openSheet === 'replace' && <ReplaceFileSheet modelId={model.id} onClose={closeSheet} />}
    </Section>
  );
}
