import { ColorSwatches, Field } from '@tiledrop/ui';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useInstalledAppStore } from '../../hooks/storeHooks';
import {
  getAppPackage,
  TILE_COLORS,
  type Tile,
  type TileDraft,
} from '../../models/tile';

const COLOR_NAMES = Object.keys(TILE_COLORS) as (keyof typeof TILE_COLORS)[];

interface ColorFieldProps {
  control: Control<TileDraft>;
  tile: Tile;
}

export function ColorField({ control, tile }: ColorFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'iconColor' });
  const appPackage = getAppPackage(tile);
  const hasAppIcon = useInstalledAppStore(({ iconUris }) =>
    Boolean(appPackage && iconUris[appPackage])
  );

  return (
    <Field
      label={t('editor.color')}
      hint={hasAppIcon ? t('editor.appColorHint') : undefined}
    >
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
