import { ListRow, Tag } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { getAction } from '../actions/registry';
import type { ActionType } from '../models/step';
import { ActionTypeIcon } from './ActionTypeIcon';

interface ActionRowProps {
  type: ActionType;
  onPress: () => void;
}

/** Offers an action of the catalogue, for a new tile or a further step. */
export function ActionRow({ type, onPress }: ActionRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<ActionTypeIcon type={type} />}
      title={t(`actions.types.${type}.name`)}
      subtitle={t(`actions.types.${type}.description`)}
      trailing={getAction(type).isPaid && <Tag label={t('common.pro')} />}
      onPress={onPress}
    />
  );
}
