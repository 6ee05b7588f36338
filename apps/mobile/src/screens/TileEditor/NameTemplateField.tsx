import { Box, Chip, PickerField, TextField } from '@tiledrop/ui';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DEFAULT_NAME_TEMPLATE,
  insertTemplateText,
  NAME_TEMPLATE_TOKENS,
  previewNameTemplate,
} from '../../models/nameTemplate';
import type { StepFieldProps } from './stepFieldProps';

const INSERTABLE_TEXTS = [...NAME_TEMPLATE_TOKENS, '/'];

export function NameTemplateField({
  step,
  onChange,
  getError,
}: StepFieldProps<'copy' | 'move' | 'cloudUpload' | 'sftpUpload'>) {
  const { t } = useTranslation();
  const template = step.nameTemplate;
  const [isExpanded, setIsExpanded] = useState(
    template !== DEFAULT_NAME_TEMPLATE
  );
  // Dates and subdirectories usually go before the original name.
  const selection = useRef({ start: 0, end: 0 });
  // Controls the caret only after an insertion, so it never fights typing.
  const [forcedCaret, setForcedCaret] = useState<{
    start: number;
    end: number;
  }>();

  function insertText(text: string) {
    const result = insertTemplateText(template, selection.current, text);
    selection.current = { start: result.caretIndex, end: result.caretIndex };
    setForcedCaret(selection.current);
    onChange({ ...step, nameTemplate: result.template });
  }

  if (!isExpanded && template === DEFAULT_NAME_TEMPLATE) {
    return (
      <PickerField
        label={t('editor.nameTemplate.label')}
        icon={TextCursorInput}
        value={t('editor.nameTemplate.original')}
        actionLabel={t('common.change')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  const example = previewNameTemplate(template);
  return (
    <Box gap="xs">
      <TextField
        label={t('editor.nameTemplate.label')}
        value={template}
        placeholder={DEFAULT_NAME_TEMPLATE}
        onChangeText={(nameTemplate) => onChange({ ...step, nameTemplate })}
        selection={forcedCaret}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setForcedCaret(undefined);
        }}
        hint={
          example ? t('editor.nameTemplate.example', { example }) : undefined
        }
        error={getError('nameTemplate')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Box flexDirection="row" flexWrap="wrap" columnGap="s">
        {INSERTABLE_TEXTS.map((text) => (
          <Chip
            key={text}
            label={text}
            aria-label={t('editor.nameTemplate.insert', { text })}
            onPress={() => insertText(text)}
          />
        ))}
      </Box>
    </Box>
  );
}
