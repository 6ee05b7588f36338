import { Box, Notice, Sheet, Text } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';

const CODE_SIZE = 208;
// The capacity of the largest QR code at error correction level L.
const MAX_URL_LENGTH = 2953;

interface QrCodeSheetProps {
  /** Null closes the sheet. */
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
      {url !== null && url.length > MAX_URL_LENGTH && (
        <Notice tone="warning" message={t('tasks.qrCode.tooLong')} />
      )}
      {url !== null && url.length <= MAX_URL_LENGTH && (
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
            <QRCode value={url} size={CODE_SIZE} ecl="L" />
          </Box>
          <Text variant="label" textAlign="center" maxWidth="100%" selectable>
            {url}
          </Text>
        </Box>
      )}
    </Sheet>
  );
}
