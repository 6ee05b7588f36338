import { Field, SegmentedControl } from '@tiledrop/ui';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../hooks/storeHooks';
import { LINK_FORMATS } from '../../models/link';
import type { TileDraft } from '../../models/tile';

/** Selects the link format. Choosing that of Settings keeps following it. */
export function LinkFormatField({ control }: { control: Control<TileDraft> }) {
  const { t } = useTranslation();
  const defaultFormat = useSettingsStore((state) => state.linkFormat);
  const { field } = useController({ control, name: 'linkFormat' });
  return (
    <Field
      label={t('editor.linkFormat.label')}
      hint={field.value ? undefined : t('editor.linkFormat.defaultHint')}
    >
      <SegmentedControl
        label={t('editor.linkFormat.label')}
        options={LINK_FORMATS.map((value) => ({
          value,
          label: t(`actions.linkFormats.${value}`),
        }))}
        value={field.value ?? defaultFormat}
        onChange={(format) =>
          field.onChange(format === defaultFormat ? null : format)
        }
      />
    </Field>
  );
}
