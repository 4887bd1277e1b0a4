import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';

interface NameSheetProps {
  title: string;
  initialName: string;
  maxLength: number;
  /** Shown for an empty name. Without it an empty name is accepted. */
  requiredMessage?: string;
  suggestions?: readonly string[];
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameSheet(props: NameSheetProps) {
  const { title, initialName, maxLength, requiredMessage, suggestions, onSave, onClose } = props;
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const error = text.trim() === '' ? requiredMessage : undefined;

  function save() {
    if (error !== undefined) return;
    onSave(text.trim());
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField
        label={t('roomPlans.name')}
        value={text}
        error={error}
        maxLength={maxLength}
        autoFocus={!suggestions}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={save}
      />
      {suggestions && (
        <ChipGroup>
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === text}
              onPress={() => {
                setText(name);
              }}
            />
          ))}
        </ChipGroup>
      )}
    </Sheet>
  );
}
