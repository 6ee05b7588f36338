import { Box, CardList, ConfirmSheet, Text } from '@tiledrop/ui';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { HostKey } from '../models/destination';
import type { HostKeyChallenge } from '../models/failure';

// In the app's typeface, `I` and `l` look the same.
const FINGERPRINT_FONT = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});

function FingerprintRow({
  label,
  hostKey,
}: {
  label: string;
  hostKey: HostKey;
}) {
  return (
    <Box paddingVertical="m" gap="xxs">
      <Text variant="detail">{`${label} · ${hostKey.type}`}</Text>
      <Text
        selectable
        variant="detail"
        color="text"
        fontFamily={FINGERPRINT_FONT}
      >
        {hostKey.fingerprint}
      </Text>
    </Box>
  );
}

interface HostKeySheetProps {
  /** The sheet is open while this is set. */
  challenge: HostKeyChallenge | null;
  onClose: () => void;
  onConfirm: (challenge: HostKeyChallenge) => void;
}

/** Asks whether to trust an SFTP host key that is unknown or has changed. */
export function HostKeySheet({
  challenge,
  onClose,
  onConfirm,
}: HostKeySheetProps) {
  const { t } = useTranslation();
  const hasKeyChanged = Boolean(challenge?.pinnedKey);
  const variant = hasKeyChanged ? 'changed' : 'unknown';

  return (
    <ConfirmSheet
      isOpen={challenge !== null}
      onClose={onClose}
      icon={hasKeyChanged ? ShieldAlert : ShieldCheck}
      isDestructive={hasKeyChanged}
      title={t(`destinations.hostKey.${variant}.title`)}
      message={t(`destinations.hostKey.${variant}.message`, {
        host: challenge?.host,
      })}
      confirmLabel={t(`destinations.hostKey.${variant}.confirm`)}
      cancelLabel={t('common.cancel')}
      onConfirm={() => challenge && onConfirm(challenge)}
    >
      {challenge && (
        <CardList>
          <FingerprintRow
            label={t(`destinations.hostKey.${variant}.presented`)}
            hostKey={challenge.presentedKey}
          />
          {challenge.pinnedKey && (
            <FingerprintRow
              label={t('destinations.hostKey.pinned')}
              hostKey={challenge.pinnedKey}
            />
          )}
        </CardList>
      )}
    </ConfirmSheet>
  );
}
