import type { Failure } from './failure';
import type { InputItem } from './inputItem';
import { getItemName, isFileSystemItem, type FileSystemItem } from './itemKind';
import type { Link } from './link';

const PREVIEW_ITEM_COUNT = 3;

type TaskItemState =
  'pending' | 'succeeded' | 'skipped' | 'failed' | 'cancelled';

export type ItemOutcome =
  | 'alreadyInDirectory'
  | 'archived'
  | 'copied'
  | 'intermediate'
  | 'linkDeleted'
  | 'linked'
  | 'moved'
  | 'savedBesideSource'
  | 'savedToShelf'
  | 'shared'
  | 'uploaded';

export type ItemNote =
  | 'firstFrameOnly'
  | 'laterStepsSkipped'
  | 'originalKept'
  | 'originalUnreachable'
  | 'someFilesKept';

/** Tracks one dropped item through the steps of its task. */
export interface TaskItem {
  id: string;
  state: TaskItemState;
  /** The step that takes `current` next. */
  stepIndex: number;
  /** The item as it was dropped. */
  source: InputItem;
  /** The output of the last finished step, or else the input of the first. */
  current: InputItem;
  /** Whether the input is known to survive a restart. */
  isRetained: boolean;
  outcome: ItemOutcome | null;
  notes: ItemNote[];
  /** The last file that a step took, which gives a link its title. */
  lastFile: { name: string; isImage: boolean } | null;
  failure: Failure | null;
}

/** Describes what became of an item, for display. */
export interface ItemResult extends Pick<
  TaskItem,
  'id' | 'state' | 'outcome' | 'notes' | 'failure'
> {
  sourceName: string;
  outputName: string;
  link: Link | null;
  file: FileSystemItem | null;
  /** Whether the server still holds a short link or an image for the item. */
  isDeletable: boolean;
}

export interface TaskResult {
  succeededCount: number;
  skippedCount: number;
  failedCount: number;
  linkCount: number;
  fileCount: number;
  deletableCount: number;
  /** The outcome and the notes that all succeeded items share. */
  commonOutcome: ItemOutcome | null;
  commonNotes: ItemNote[];
  /** The first results, so that a list of tasks needs no further query. */
  previewItems: ItemResult[];
}

export function buildItemResult(
  item: TaskItem,
  isDeletable: boolean
): ItemResult {
  const { id, state, outcome, notes, failure, current, lastFile } = item;
  const hasOutput =
    state === 'succeeded' && outcome !== 'archived' && outcome !== 'shared';
  // A link that an earlier step made stays useful if a later step fails.
  const hasLink =
    outcome === 'linked' || (outcome === 'shared' && item.stepIndex > 1);
  return {
    id,
    state,
    outcome,
    notes,
    failure,
    isDeletable,
    sourceName: getItemName(item.source),
    outputName: getItemName(current),
    file: hasOutput && isFileSystemItem(current) ? current : null,
    link:
      hasLink && current.kind === 'url'
        ? {
            url: current.url,
            title: lastFile?.name ?? null,
            isImage: lastFile?.isImage ?? false,
          }
        : null,
  };
}

export function listLinks(results: readonly ItemResult[]): Link[] {
  return results.flatMap(({ link }) => link ?? []);
}

function findCommonResult(results: readonly ItemResult[]) {
  const { outcome = null, notes = [] } = results[0] ?? {};
  return {
    commonOutcome: results.every((result) => result.outcome === outcome)
      ? outcome
      : null,
    commonNotes: notes.filter((note) =>
      results.every((result) => result.notes.includes(note))
    ),
  };
}

/** Returns the first results, among them the first failure if there is one. */
function selectPreviewItems(results: readonly ItemResult[]): ItemResult[] {
  const isSettled = ({ state, failure, link }: ItemResult) =>
    state === 'succeeded' || failure || link;
  const items = [
    ...results.filter(isSettled),
    ...results.filter((result) => !isSettled(result)),
  ].filter(({ outcome }) => outcome !== 'archived');
  const failedItem = items.find(({ state }) => state === 'failed');
  return failedItem && items.indexOf(failedItem) >= PREVIEW_ITEM_COUNT
    ? [...items.slice(0, PREVIEW_ITEM_COUNT - 1), failedItem]
    : items.slice(0, PREVIEW_ITEM_COUNT);
}

export function summarizeResults(results: readonly ItemResult[]): TaskResult {
  const countState = (state: TaskItemState) =>
    results.filter((result) => result.state === state).length;
  return {
    succeededCount: countState('succeeded'),
    skippedCount: countState('skipped'),
    failedCount: countState('failed'),
    linkCount: listLinks(results).length,
    fileCount: results.filter(({ file }) => file).length,
    ...findCommonResult(results.filter(({ state }) => state === 'succeeded')),
    deletableCount: results.filter(({ isDeletable }) => isDeletable).length,
    previewItems: selectPreviewItems(results),
  };
}
