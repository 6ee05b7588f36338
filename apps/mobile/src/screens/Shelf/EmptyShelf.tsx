import { Box, EmptyState, Spinner } from '@tiledrop/ui';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

import { useShelfActions } from './useShelfActions';

interface EmptyShelfProps {
  gridId: string;
  isLoading: boolean;
}

export function EmptyShelf({ gridId, isLoading }: EmptyShelfProps) {
  const { t } = useTranslation();
  const { addPickedFiles } = useShelfActions();

  if (isLoading) {
    return (
      <Box alignItems="center" paddingVertical="xxl">
        <Spinner label={t('common.loading')} />
      </Box>
    );
  }
  return (
    <EmptyState
      icon={Layers}
      title={t('shelf.empty.title')}
      message={t('shelf.empty.message')}
      action={{
        label: t('shelf.empty.action'),
        onPress: () => addPickedFiles(gridId),
      }}
    />
  );
}
