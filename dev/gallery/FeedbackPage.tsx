import {
  Banner,
  Box,
  Button,
  ButtonRow,
  EmptyState,
  ProgressBar,
  Screen,
} from '@tiledrop/ui';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { useSamplePress, type PageProps } from './page';

export function FeedbackPage({ header }: PageProps) {
  const onPress = useSamplePress();
  return (
    <Screen header={header}>
      <Box gap="s">
        <Banner
          message="Notifications are off, so progress shows only here."
          onDismiss={onPress}
        />
        <Banner tone="warning" message="Waiting for a connection" />
        <Banner
          tone="error"
          title="Folder access lost"
          message="Nothing was moved."
          action={{ label: 'Choose folder', onPress }}
        />
        <Banner tone="success" message="Imported 3 grids" />
        <ProgressBar progress={0.68} label="Upload" />
        <ProgressBar progress={0} label="Starting" />
        <ButtonRow>
          <Button label="Saving" isLoading />
          <Button label="Disabled" isDisabled />
        </ButtonRow>
        <Button variant="text" label="Restore purchase" onPress={onPress} />
      </Box>
      <EmptyState
        icon={ListChecks}
        title="No tasks yet"
        message="Drop something on a tile and follow it here."
        action={{ label: 'Back to the grid', onPress }}
      />
    </Screen>
  );
}
