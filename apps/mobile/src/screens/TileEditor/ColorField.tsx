import { ColorSwatches, Field } from '@tiledrop/ui';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TILE_COLORS, type TileDraft } from '../../models/tile';

const COLOR_NAMES = Object.keys(TILE_COLORS) as (keyof typeof TILE_COLORS)[];

export function ColorField({ control }: { control: Control<TileDraft> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'iconColor' });
  return (
    <Field label={t('editor.color')}>
      <ColorSwatches
        label={t('editor.color')}
        options={COLOR_NAMES.map((name) => ({
          value: TILE_COLORS[name],
          label: t(`editor.colors.${name}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
