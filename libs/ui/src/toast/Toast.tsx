import { ThemeProvider } from '@shopify/restyle';

import { Box } from '../box/Box';
import { Button } from '../button/Button';
import { ToneIcon } from '../icon/ToneIcon';
import { useRequiredContext } from '../provider/useRequiredContext';
import { Text } from '../text/Text';
import { sizes } from '../theme/metrics';
import { darkTheme, useTheme } from '../theme/theme';
import { ToastControlsContext, type ToastOptions } from './ToastProvider';

/** Draws a toast, dark in both themes. Only its action receives touches. */
export function Toast({
  message,
  detail,
  tone = 'info',
  action,
}: ToastOptions) {
  const { runToastAction } = useRequiredContext(ToastControlsContext);
  const { shadows } = useTheme();
  return (
    <ThemeProvider theme={darkTheme}>
      <Box
        flexDirection="row"
        flexShrink={1}
        alignItems="center"
        maxWidth={sizes.maxDialogWidth}
        paddingHorizontal="xs"
        borderRadius="card"
        borderWidth={1}
        borderColor="divider"
        backgroundColor="surfaceRaised"
        pointerEvents="box-none"
        style={{ boxShadow: shadows.floating }}
        testID="toast"
      >
        <Box
          accessible
          role={tone === 'error' ? 'alert' : 'status'}
          flexDirection="row"
          flexShrink={1}
          alignItems="center"
          gap="m"
          padding="m"
          pointerEvents="none"
        >
          <ToneIcon tone={tone} />
          <Box flexShrink={1}>
            <Text variant="control" numberOfLines={4}>
              {message}
            </Text>
            {detail ? (
              <Text variant="detail" numberOfLines={2}>
                {detail}
              </Text>
            ) : null}
          </Box>
        </Box>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={runToastAction}
          />
        )}
      </Box>
    </ThemeProvider>
  );
}
