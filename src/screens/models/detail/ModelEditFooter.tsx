import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { getTrueSizeCm, type Model, type ModelEdits } from '@/domain/model/model';
import { formatReadableSize } from '@/domain/model/readableSize';
import { getLargestSideCm, MAX_PLAUSIBLE_SIDE_CM } from '@/domain/modelFile/modelUnit';
import { useStores } from '@/hooks/useAppContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme/tokens';

import type { ModelForm } from './useModelForm';

type Question =
  { kind: 'discard'; blockedAction?: NavigationAction } | { kind: 'largeSize'; edits: ModelEdits };

interface ModelEditFooterProps {
  model: Model;
  form: ModelForm;
  onFinish: () => void;
}

/** Save and Cancel, with the questions that either can raise. */
export function ModelEditFooter({ model, form, onFinish }: ModelEditFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { models } = useStores();
  const toast = useToast();
  const unit = useLengthUnit();
  const [question, setQuestion] = useState<Question | null>(null);

  function openQuestion(nextQuestion: Question) {
    Keyboard.dismiss();
    setQuestion(nextQuestion);
  }

  function closeQuestion() {
    setQuestion(null);
  }

  usePreventRemove(form.isDirty, ({ data }) => {
    openQuestion({ kind: 'discard', blockedAction: data.action });
  });

  async function saveEdits(edits: ModelEdits) {
    closeQuestion();
    try {
      await models.getState().updateModel(model.id, edits);
      toast.showSuccess(t('models.edit.saved'));
      onFinish();
    } catch (error) {
      toast.showError(error);
    }
  }

  const submit = form.handleSubmit(async (values) => {
    if (form.scaleError) {
      toast.showInfo(t('models.edit.checkSize'));
      return;
    }
    const edits = form.getEdits(values);
    const largestSideCm = getLargestSideCm(form.trueSizeCm);
    const isResized = largestSideCm !== getLargestSideCm(getTrueSizeCm(model));
    if (isResized && largestSideCm > MAX_PLAUSIBLE_SIDE_CM)
      openQuestion({ kind: 'largeSize', edits });
    else if (form.isDirty) await saveEdits(edits);
    else onFinish();
  });

  return (
    <View style={styles.buttons}>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        style={styles.button}
        onPress={() => {
          if (form.isDirty) openQuestion({ kind: 'discard' });
          else onFinish();
        }}
      />
      <Button
        label={t('common.save')}
        isLoading={form.formState.isSubmitting}
        style={styles.button}
        onPress={() => void submit()}
      />
      {question?.kind === 'discard' && (
        <ConfirmSheet
          title={t('models.edit.discardTitle')}
          message={t('models.edit.discardMessage')}
          confirmLabel={t('models.edit.discard')}
          cancelLabel={t('models.edit.keepEditing')}
          isDestructive
          onConfirm={() => {
            onFinish();
            if (question.blockedAction) navigation.dispatch(question.blockedAction);
          }}
          onClose={closeQuestion}
        />
      )}
      {question?.kind === 'largeSize' && (
        <ConfirmSheet
          title={t('models.edit.largeTitle')}
          message={t('models.edit.largeMessage', {
            size: formatReadableSize(form.trueSizeCm, unit),
          })}
          confirmLabel={t('models.edit.largeConfirm')}
          cancelLabel={t('models.edit.keepEditing')}
          onConfirm={() => void saveEdits(question.edits)}
          onClose={closeQuestion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
