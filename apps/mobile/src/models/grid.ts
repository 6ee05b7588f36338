import { z } from 'zod';

import { nameSchema } from './validation';

export interface Grid {
  id: string;
  name: string;
  position: number;
  createdAt: number;
}

export const gridFormSchema = z.object({ name: nameSchema });
