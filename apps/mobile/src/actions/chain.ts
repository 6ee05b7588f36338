import { isFeatureLocked, type EntitlementStatus } from '../models/entitlement';
import type { InputItem } from '../models/inputItem';
import { getItemKind, ITEM_KINDS, type ItemKind } from '../models/itemKind';
import type { ActionType, Step } from '../models/step';
import { getActionType, MAX_STEP_COUNT } from '../models/tile';
import { ACTION_CATALOG, getAction } from './registry';

function filterAcceptedKinds(type: ActionType, kinds: readonly ItemKind[]) {
  return kinds.filter((kind) => getAction(type).inputKinds.includes(kind));
}

function getOutputKinds(steps: readonly Step[]): readonly ItemKind[] {
  let kinds: readonly ItemKind[] = ITEM_KINDS;
  for (const { type } of steps) {
    const { outputKind } = getAction(type);
    if (outputKind === null) return [];
    kinds =
      outputKind === 'input' ? filterAcceptedKinds(type, kinds) : [outputKind];
  }
  return kinds;
}

function canFollow(steps: readonly Step[], type: ActionType): boolean {
  return filterAcceptedKinds(type, getOutputKinds(steps)).length > 0;
}

/** Lists the actions that accept what `steps` produce. */
export function listNextActionTypes(steps: readonly Step[]): ActionType[] {
  if (steps.length >= MAX_STEP_COUNT) return [];
  const lastType = steps.at(-1)?.type;
  // A copy to a second directory is the only repetition that has a use.
  return ACTION_CATALOG.flatMap(({ actionTypes }) => actionTypes).filter(
    (type) => canFollow(steps, type) && (type !== lastType || type === 'copy')
  );
}

/** Returns the index of the first step that cannot take its input, or -1. */
export function findBrokenStepIndex(steps: readonly Step[]): number {
  return steps.findIndex(
    ({ type }, index) => !canFollow(steps.slice(0, index), type)
  );
}

export function producesLinks(steps: readonly Step[]): boolean {
  return getOutputKinds(steps).includes('url');
}

export function hasPaidStep(steps: readonly Step[]): boolean {
  return steps.some(({ type }) => getAction(type).isPaid);
}

export function areStepsLocked(
  steps: readonly Step[],
  status: EntitlementStatus
): boolean {
  return isFeatureLocked(
    hasPaidStep(steps) ? 'paidAction' : 'freeAction',
    status
  );
}

export function acceptsItem(type: ActionType, item: InputItem): boolean {
  return getAction(type).inputKinds.includes(getItemKind(item));
}

/** Returns the items that a task with `steps` tracks for a drop of `items`. */
export function expandItems(
  steps: readonly Step[],
  items: readonly InputItem[]
): InputItem[] {
  const action = getAction(getActionType({ steps }));
  return items.flatMap((item) => action.expandItem?.(item) ?? item);
}

/** Returns whether the first step takes at least one of `items`. */
export function acceptsItems(
  steps: readonly Step[],
  items: readonly InputItem[]
): boolean {
  const type = getActionType({ steps });
  return items.some((item) =>
    expandItems(steps, [item]).some((part) => acceptsItem(type, part))
  );
}

export type ItemSource = 'photos' | 'files' | 'directory' | 'clipboard';

const SOURCE_KINDS: readonly [ItemSource, readonly ItemKind[]][] = [
  ['photos', ['image']],
  ['files', ['image', 'file']],
  ['directory', ['directory']],
  ['clipboard', ['image', 'text', 'url']],
];

/** Lists where the user can get items that the first step takes. */
export function listItemSources(steps: readonly Step[]): ItemSource[] {
  const type = getActionType({ steps });
  return SOURCE_KINDS.filter(
    ([, kinds]) => filterAcceptedKinds(type, kinds).length > 0
  ).map(([source]) => source);
}
