import { Banner, TextField } from '@tiledrop/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstalledAppStore } from '../../hooks/storeHooks';
import { appUrlSchema } from '../../models/appUrl';
import type { StepFieldProps } from './stepFieldProps';

/** Edits the link of an app tile. A package name has nothing to edit. */
export function AppField({ step, onChange, getError }: StepFieldProps<'open'>) {
  const { t } = useTranslation();
  const isMissing = useInstalledAppStore(({ missingAppPackages }) =>
    missingAppPackages.includes(step.appPackage)
  );
  const [typedUrl, setTypedUrl] = useState(
    step.appPackage.includes(':') ? step.appPackage : null
  );

  function changeUrl(text: string) {
    setTypedUrl(text);
    onChange({
      ...step,
      appPackage: appUrlSchema.safeParse(text).data ?? text,
    });
  }

  return (
    <>
      {typedUrl !== null && (
        <TextField
          label={t('editor.link.label')}
          placeholder={t('editor.link.placeholder')}
          value={typedUrl}
          onChangeText={changeUrl}
          error={getError('appPackage')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {isMissing && (
        <Banner
          tone="warning"
          title={t('errors.appNotFound')}
          message={t('editor.appMissing')}
        />
      )}
    </>
  );
}
