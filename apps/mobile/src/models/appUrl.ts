import { z } from 'zod';

import { appPackageSchema } from './step';

const BARE_HOST_PATTERN = /^[^\s/:]+\.[^\s/:]+(:\d+)?([/?#]|$)/;

/** Parses a typed link. `example.org` is a website, not a package name. */
export const appUrlSchema = z
  .string()
  .trim()
  .transform((text) =>
    BARE_HOST_PATTERN.test(text) ? `https://${text}` : text
  )
  .pipe(appPackageSchema);
