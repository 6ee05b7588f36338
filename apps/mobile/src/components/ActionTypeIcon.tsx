import { ActionIcon } from '@tiledrop/ui';

import { getAction } from '../actions/registry';
import type { ActionType } from '../models/step';
import { ACTION_ICONS } from './tileSymbols';

/** Draws an action in its default colour, at the size of a list row. */
export function ActionTypeIcon({ type }: { type: ActionType }) {
  return (
    <ActionIcon
      color={getAction(type).color}
      icon={ACTION_ICONS[type]}
      size={40}
    />
  );
}
