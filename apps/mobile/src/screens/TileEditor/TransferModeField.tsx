import { Field, SegmentedControl } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import type { StepFieldProps } from './stepFieldProps';

const TRANSFER_TYPES = ['copy', 'move'] as const;

export function TransferModeField({
  step,
  onChange,
}: StepFieldProps<'copy' | 'move'>) {
  const { t } = useTranslation();
  return (
    <Field label={t('editor.transferMode')}>
      <SegmentedControl
        label={t('editor.transferMode')}
        options={TRANSFER_TYPES.map((value) => ({
          value,
          label: t(`actions.types.${value}.label`),
        }))}
        value={step.type}
        onChange={(type) => onChange({ ...step, type })}
      />
    </Field>
  );
}
