import { Box, Notice, Sheet, Text } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import QRCode from 'react-qr-code';

const MAX_CODE_SIZE = 208;
// The capacity of the largest QR code at error correction level L.
const MAX_URL_BYTE_COUNT = 2953;

function LinkQrCode({ url }: { url: string }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  if (new TextEncoder().encode(url).length > MAX_URL_BYTE_COUNT) {
    return <Notice tone="warning" message={t('tasks.qrCode.tooLong')} />;
  }
  return (
    <Box alignItems="center" gap="l" paddingVertical="s">
      {/* Scanners need a light margin around the code in dark mode too. */}
      <Box
        accessible
        role="img"
        aria-label={t('tasks.qrCode.label', { url })}
        padding="xl"
        borderRadius="sheet"
        borderWidth={1}
        borderColor="divider"
        backgroundColor="onTile"
      >
        <QRCode
          value={url}
          size={Math.min(MAX_CODE_SIZE, height / 3)}
          level="L"
        />
      </Box>
      <Text variant="label" textAlign="center" maxWidth="100%" selectable>
        {url}
      </Text>
    </Box>
  );
}

interface QrCodeSheetProps {
  /** The sheet is open while this is set. */
  url: string | null;
  onClose: () => void;
}

export function QrCodeSheet({ url, onClose }: QrCodeSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={url !== null}
      onClose={onClose}
      title={t('tasks.qrCode.title')}
      hasCloseButton
    >
      {url !== null && <LinkQrCode url={url} />}
    </Sheet>
  );
}
