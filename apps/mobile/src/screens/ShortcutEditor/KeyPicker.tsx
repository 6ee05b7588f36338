import { Box, Chip, Field, GlyphGrid } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import type { KeyCombination } from '../../models/keyCombination';

const MODIFIERS = [
  { name: 'ctrl', label: 'Ctrl' },
  { name: 'alt', label: 'Alt' },
  { name: 'shift', label: 'Shift' },
  { name: 'meta', label: 'Meta' },
] as const;

const KEY_OPTIONS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ1234567890'].map((key) => ({
  value: key,
  label: key,
  isText: true,
}));

interface KeyPickerProps {
  combination: KeyCombination;
  onChange: (combination: KeyCombination) => void;
}

/** Sets a combination by taps, without a hardware keyboard. */
export function KeyPicker({ combination, onChange }: KeyPickerProps) {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('shortcuts.editor.modifiers')}>
        <Box flexDirection="row" flexWrap="wrap" columnGap="xs">
          {MODIFIERS.map(({ name, label }) => (
            <Chip
              key={name}
              role="checkbox"
              label={label}
              isSelected={combination[name]}
              onPress={() =>
                onChange({ ...combination, [name]: !combination[name] })
              }
              flexGrow={1}
            />
          ))}
        </Box>
      </Field>
      <Field label={t('shortcuts.editor.key')}>
        <GlyphGrid
          label={t('shortcuts.editor.key')}
          options={KEY_OPTIONS}
          value={combination.key}
          onChange={(key) => onChange({ ...combination, key })}
        />
      </Field>
    </>
  );
}
