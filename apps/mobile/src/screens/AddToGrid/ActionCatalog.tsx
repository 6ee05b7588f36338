import { CardList, SectionHeader, useContentStyle } from '@tiledrop/ui';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ACTION_CATALOG } from '../../actions/registry';
import { ActionRow } from '../../components/ActionRow';
import type { ActionType } from '../../models/step';

export function ActionCatalog({
  onSelect,
}: {
  onSelect: (type: ActionType) => void;
}) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      {ACTION_CATALOG.map(({ category, actionTypes }, index) => (
        <Fragment key={category}>
          <SectionHeader
            title={t(`actions.categories.${category}`)}
            isFirst={index === 0}
          />
          <CardList>
            {actionTypes.map((type) => (
              <ActionRow
                key={type}
                type={type}
                onPress={() => onSelect(type)}
              />
            ))}
          </CardList>
        </Fragment>
      ))}
    </ScrollView>
  );
}
