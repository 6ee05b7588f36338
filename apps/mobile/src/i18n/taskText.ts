import type { Failure } from '../models/failure';
import type { Task, TaskConfig } from '../models/task';
import type {
  ItemNote,
  ItemOutcome,
  ItemResult,
  TaskResult,
} from '../models/taskItem';
import type { ActiveTask, QueueSummary } from '../models/taskProgress';
import { i18n } from '.';
import { describeFailure } from './errorText';
import { describeItemCount, formatByteProgress } from './itemText';

function joinParts(
  parts: readonly (string | false)[],
  separator = ' · '
): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns a title such as `Move to Receipts`, or else the tile's label. */
export function describeTaskTitle({
  appearance,
  steps,
  presets,
}: TaskConfig): string {
  const [step, nextStep] = steps;
  const { kind, label } = appearance;
  if (!step || nextStep) return label;

  switch (step.type) {
    case 'copy':
    case 'move':
    case 'open':
      return kind === 'action'
        ? label
        : i18n.t(`actions.taskTitles.${step.type}`, { name: label });
    case 'resizeImage':
      return i18n.t('actions.taskTitles.resizeImage', {
        name: presets[0]?.name ?? label,
      });
    case 'convertImage':
      return i18n.t('actions.taskTitles.convertImage', {
        name: i18n.t(`actions.formats.${step.format}`),
      });
    default:
      return label;
  }
}

function describeReason(failure: Failure | null): string {
  const code = failure?.code;
  return code === 'noLink' || code === 'notFile' || code === 'notImage'
    ? i18n.t(`actions.skipReasons.${code}`)
    : describeFailure(failure ?? { code: 'unexpected' });
}

function appendNotes(
  text: string,
  notes: readonly ItemNote[],
  count = 1
): string {
  if (notes.length === 0) return text;
  return i18n.t('actions.itemResults.withNotes', {
    text,
    notes: notes
      .map((note) => i18n.t(`actions.notes.${note}`, { count }))
      .join('; '),
  });
}

/** Returns a line such as `Skipped notes.txt: not an image`. */
export function describeItemResult(result: ItemResult): string {
  const { state, outcome, link } = result;
  if (state !== 'succeeded') {
    return i18n.t(`actions.itemResults.${state}`, {
      name: result.sourceName,
      reason: describeReason(result.failure),
    });
  }
  const text = i18n.t(`actions.outcomes.${outcome ?? 'intermediate'}`, {
    name: link?.url ?? result.outputName,
  });
  return appendNotes(text, result.notes);
}

function describeOutcomeCount(outcome: ItemOutcome | null, count: number) {
  switch (outcome) {
    case 'copied':
    case 'moved':
    case 'savedBesideSource':
    case 'savedToShelf':
    case 'shared':
    case 'uploaded':
      return i18n.t(`notifications.outcomes.${outcome}`, { count });
    default:
      return i18n.t('notifications.itemsDone', { count });
  }
}

function describeSuccess(result: TaskResult): string {
  const { succeededCount, fileCount, linkCount, previewItems } = result;
  const firstItem = previewItems.find(({ state }) => state === 'succeeded');
  if (firstItem && (succeededCount === 1 || fileCount + linkCount === 1)) {
    return describeItemResult(firstItem);
  }
  if (linkCount > 1)
    return i18n.t('notifications.linksReady', { count: linkCount });
  const count = succeededCount;
  return appendNotes(
    describeOutcomeCount(result.commonOutcome, count),
    result.commonNotes,
    count
  );
}

/** Returns one line on how a task ended, for a toast or a notification. */
export function describeTaskEnding(
  { state, failure, result, itemCount }: Task,
  { areLinksCopied = false } = {}
): string {
  if (!result?.succeededCount || state === 'cancelled') {
    return failure
      ? describeFailure(failure)
      : i18n.t(`actions.taskStates.${state}`);
  }
  const { linkCount, skippedCount, succeededCount } = result;
  const failedCount = itemCount - succeededCount - skippedCount;
  return joinParts([
    areLinksCopied
      ? i18n.t('notifications.linksCopied', { count: linkCount })
      : describeSuccess(result),
    skippedCount > 0 &&
      i18n.t('notifications.skipped', { count: skippedCount }),
    failure !== null &&
      i18n.t('notifications.failed', {
        count: failedCount,
        reason: describeFailure(failure),
      }),
  ]);
}

function describeAmountDone({ task, progress }: ActiveTask): string {
  const total = describeItemCount(task.itemCount);
  const transfersBytes = task.steps.every(
    (step) => 'nameTemplate' in step || step.type === 'imageHost'
  );
  if (transfersBytes && task.totalBytes > 0) {
    return joinParts([
      total,
      formatByteProgress(progress.completedBytes, task.totalBytes),
    ]);
  }
  return task.itemCount > 1
    ? i18n.t('actions.partOfTotal', {
        part: progress.completedItemCount,
        total,
      })
    : total;
}

/** Returns a text such as `5 of 12 items` or `3 items · 48 of 71 MB`. */
export function describeTaskProgress(activeTask: ActiveTask): string {
  const { itemCount, steps, stepIndex } = activeTask.task;
  if (activeTask.waitReason) return describeItemCount(itemCount);
  // The count starts again at each step, so a chain names its current step.
  const step = steps.length > 1 ? steps[stepIndex] : undefined;
  return joinParts([
    step !== undefined && i18n.t(`actions.types.${step.type}.label`),
    describeAmountDone(activeTask),
  ]);
}

function describeTimeLeft(seconds: number): string {
  // Steps of five seconds keep the text from flickering.
  return seconds < 55
    ? i18n.t('notifications.secondsLeft', {
        count: Math.max(5, 5 * Math.ceil(seconds / 5)),
      })
    : i18n.t('notifications.minutesLeft', { count: Math.round(seconds / 60) });
}

/** Returns `3 running, 1 queued` and `62% · about 20 seconds left`. */
export function describeQueue(summary: QueueSummary): {
  title: string;
  body: string;
} {
  const { runningCount, queuedCount, fraction, secondsLeft, waitReason } =
    summary;
  const title = joinParts(
    [
      runningCount > 0 &&
        i18n.t('notifications.running', { count: runningCount }),
      queuedCount > 0 && i18n.t('notifications.queued', { count: queuedCount }),
    ],
    ', '
  );
  const body = waitReason
    ? i18n.t(`actions.waitReasons.${waitReason}`)
    : joinParts([
        i18n.t('notifications.percent', {
          percent: Math.round(100 * fraction),
        }),
        secondsLeft !== null && describeTimeLeft(secondsLeft),
      ]);
  return { title, body };
}
