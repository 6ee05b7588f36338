import { motion } from '@tiledrop/ui';
import { StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';

import { useSettingsStore } from '../../hooks/storeHooks';
import { FloatingPanel } from './FloatingPanel';
import { OverlayPermissionSheet } from './OverlayPermissionSheet';

/** Floats the shelf above every screen, and lets touches through around it. */
export function FloatingShelf() {
  const isFloating = useSettingsStore((state) => state.isShelfFloating);
  return (
    // The modal sets its own zIndex, which this native view keeps contained.
    <View
      pointerEvents="box-none"
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <Modal
        isVisible={isFloating}
        coverScreen={false}
        hasBackdrop={false}
        animationIn="fadeIn"
        animationOut="fadeOut"
        animationInTiming={motion.transitionDuration}
        animationOutTiming={motion.transitionDuration}
        useNativeDriver
        style={styles.modal}
      >
        <FloatingPanel />
      </Modal>
      <OverlayPermissionSheet />
    </View>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
