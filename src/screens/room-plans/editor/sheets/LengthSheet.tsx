import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';

import { LengthFields } from '../../forms/LengthFields';
import { useLengthForm, type LengthSpec, type SubmitLengths } from '../../forms/useLengthForm';
import { useEditorSession, useEditorState } from '../editorContext';

interface LengthSheetProps {
  title: string;
  message?: string;
  submitLabel?: string;
  /** The first one has the keyboard. */
  fields: readonly LengthSpec[];
  onSubmit: SubmitLengths;
  children?: ReactNode;
}

/** A form of lengths in the plan's unit. It closes once `onSubmit` reports no problem. */
export function LengthSheet({
  title,
  message,
  submitLabel,
  fields,
  onSubmit,
  children,
}: LengthSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useEditorSession();
  const form = useLengthForm({
    fields,
    unit: useEditorState((state) => state.unit),
    onSubmit(readCm) {
      const problem = onSubmit(readCm);
      if (!problem) closeSheet();
      return problem;
    },
  });

  return (
    <Sheet
      title={title}
      message={message}
      onClose={closeSheet}
      footer={<Button label={submitLabel ?? t('common.save')} onPress={form.submit} />}
    >
      <LengthFields form={form} fields={fields} focusedField={fields[0]} />
      {children}
    </Sheet>
  );
}
