import { MenuSheet, type MenuItem } from '@tiledrop/ui';
import Brackets from 'lucide-react-native/icons/brackets';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useRunAction } from '../../hooks/useRunAction';
import { useServices, useStores } from '../../hooks/useRuntime';
import { describeTaskTitle } from '../../i18n/taskText';
import { LINK_FORMATS, type Link, type LinkFormat } from '../../models/link';
import type { Task } from '../../models/task';
import { getDeletionScope, type TaskSheet } from './taskSheet';

const FORMAT_ICONS = { plain: Copy, markdown: Brackets, html: CodeXml };

interface LinkMenuSheetProps {
  sheet: TaskSheet | null;
  onChange: (sheet: TaskSheet | null) => void;
}

/** Lists what can be done with one link, or with all the links of a task. */
export function LinkMenuSheet({ sheet, onChange }: LinkMenuSheetProps) {
  const { t } = useTranslation();
  const { launcher, sharing } = useServices();
  const { history } = useStores();
  const runAction = useRunAction();

  function listExportItems(
    count: number,
    copyLinks: (format: LinkFormat) => Promise<unknown>,
    shareLinks: () => Promise<unknown>
  ): MenuItem[] {
    if (count === 0) return [];
    return [
      ...LINK_FORMATS.map((format) => ({
        title: t(`tasks.links.copy.${format}`, { count }),
        icon: FORMAT_ICONS[format],
        onPress: () => runAction(() => copyLinks(format)),
      })),
      {
        title: t('common.share'),
        icon: Share2,
        onPress: () => runAction(shareLinks),
      },
    ];
  }

  const listTaskItems = (task: Task) =>
    listExportItems(
      task.result?.linkCount ?? 0,
      (format) => history.getState().copyTaskLinks(task, format),
      () => history.getState().shareOutputs(task)
    );

  const listLinkItems = (subject: TaskSheet, link: Link): MenuItem[] => [
    ...listExportItems(
      1,
      (format) => history.getState().copyLinks([link], format),
      () => sharing.openShareSheet({ files: [], text: link.url })
    ),
    {
      title: t('tasks.links.showQrCode'),
      icon: QrCode,
      onPress: () => onChange({ ...subject, type: 'qrCode' }),
    },
    {
      title: t('tasks.links.open'),
      icon: ExternalLink,
      onPress: () => runAction(() => launcher.openUrl(link.url)),
    },
  ];

  function listItems(subject: TaskSheet): MenuItem[] {
    const link = subject.item?.link;
    const items = link
      ? listLinkItems(subject, link)
      : listTaskItems(subject.task);
    const { kind, count } = getDeletionScope(subject);
    if (count > 0) {
      items.push({
        title: t(`tasks.delete.${kind}.action`, { count }),
        icon: Trash,
        isDestructive: true,
        onPress: () => onChange({ ...subject, type: 'deleteLinks' }),
      });
    }
    return items;
  }

  return (
    <MenuSheet
      isOpen={sheet?.type === 'linkMenu'}
      onClose={() => onChange(null)}
      title={
        sheet ? (sheet.item?.link?.title ?? describeTaskTitle(sheet.task)) : ''
      }
      subtitle={
        sheet?.item?.link?.url ??
        t('tasks.links.count', { count: sheet?.task.result?.linkCount ?? 0 })
      }
      items={sheet ? listItems(sheet) : []}
    />
  );
}
