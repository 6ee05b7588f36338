import { Box, Card, IconButton, Notice, Tag, Text } from '@tiledrop/ui';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { getAction } from '../../actions/registry';
import { ActionTypeIcon } from '../../components/ActionTypeIcon';
import type { StepFieldProps } from './stepFieldProps';
import { StepFields } from './StepFields';

interface StepCardProps extends StepFieldProps {
  stepNumber: number;
  onRemove: () => void;
}

/** Shows a step after the first, with its settings. */
export function StepCard({
  stepNumber,
  onRemove,
  ...fieldProps
}: StepCardProps) {
  const { t } = useTranslation();
  const { type } = fieldProps.step;
  const name = t(`actions.types.${type}.name`);
  const inputError = fieldProps.getError('type');

  return (
    <Card gap="m" paddingVertical="m" testID="step">
      <Box flexDirection="row" alignItems="center" gap="m">
        <ActionTypeIcon type={type} />
        <Box accessible flex={1}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="detail">
            {t('editor.steps.number', { stepNumber })}
          </Text>
        </Box>
        <Box flexDirection="row" alignItems="center" marginEnd="outset">
          {getAction(type).isPaid && <Tag label={t('common.pro')} />}
          <IconButton
            icon={X}
            label={t('editor.steps.remove', { stepNumber, name })}
            onPress={onRemove}
          />
        </Box>
      </Box>
      {inputError && <Notice tone="error" message={inputError} />}
      <StepFields {...fieldProps} />
    </Card>
  );
}
