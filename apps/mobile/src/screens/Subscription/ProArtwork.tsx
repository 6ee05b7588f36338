import { ActionIcon, Box, tileColors } from '@tiledrop/ui';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Server from 'lucide-react-native/icons/server';
import { StyleSheet } from 'react-native';

export function ProArtwork() {
  return (
    <Box flexDirection="row" alignItems="flex-end" gap="m" marginBottom="m">
      <Box style={styles.leftTile}>
        <ActionIcon icon={Server} color={tileColors.green} />
      </Box>
      <ActionIcon icon={CloudUpload} color={tileColors.teal} size={88} />
      <Box style={styles.rightTile}>
        <ActionIcon icon={Keyboard} color={tileColors.violet} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  leftTile: { transform: [{ rotate: '-10deg' }] },
  rightTile: { transform: [{ rotate: '10deg' }] },
});
