import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatScale, listPageLayouts, type PageLayout } from '@/domain/export/pageLayout';
import type { Paper } from '@/domain/paper';
import type { RoomPlan } from '@/domain/roomPlan/roomPlan';

const PAPERS: readonly Paper[] = ['a4', 'letter'];

interface PdfOptionsSheetProps {
  plan: RoomPlan;
  error: unknown;
  onCreate: (page: PageLayout) => void;
  onClose: () => void;
}

export function PdfOptionsSheet({ plan, error, onCreate, onClose }: PdfOptionsSheetProps) {
  const { t } = useTranslation();
  const [paper, setPaper] = useState<Paper>(plan.unit === 'in' ? 'letter' : 'a4');
  const [chosenScale, setChosenScale] = useState<number>();
  const pages = listPageLayouts(plan, plan.unit, paper);
  const page = pages.find(({ scaleDenominator }) => scaleDenominator === chosenScale) ?? pages[0];

  return (
    <Sheet
      title={t('fit.share.formats.pdf')}
      onClose={onClose}
      footer={page && <Button label={t('fit.share.createPdf')} onPress={() => onCreate(page)} />}
    >
      <Section title={t('fit.share.paper')}>
        <SegmentedControl
          label={t('fit.share.paper')}
          options={PAPERS.map((value) => ({ value, label: t(`fit.share.papers.${value}`) }))}
          value={paper}
          onChange={setPaper}
        />
      </Section>
      {page && (
        <Section title={t('fit.share.scale')}>
          <SegmentedControl
            label={t('fit.share.scale')}
            options={pages.map(({ scaleDenominator: value }) => ({
              value,
              label: formatScale(value, plan.unit),
            }))}
            value={page.scaleDenominator}
            onChange={setChosenScale}
          />
          <Text variant="caption" color="textSecondary">
            {t('fit.share.scaleHint')}
          </Text>
        </Section>
      )}
      <ErrorNotice error={error} />
    </Sheet>
  );
}
