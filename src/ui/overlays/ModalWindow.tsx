import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useEntranceStyle, useTheme, type ColorToken } from '../theme';
import { Backdrop } from './Backdrop';

interface ModalWindowProps {
  readonly label: string;
  readonly backdropColor: ColorToken;
  /** Called for system Back and for a press outside `children`. */
  readonly onRequestClose: () => void;
  readonly children: ReactNode;
}

/** An edge-to-edge window above the app, shown while it is mounted. */
export function ModalWindow({ label, backdropColor, onRequestClose, children }: ModalWindowProps) {
  const { colors } = useTheme();
  const entranceStyle = useEntranceStyle('fade');
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onRequestClose()}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors[backdropColor] }, entranceStyle]}
      >
        <Backdrop onPress={onRequestClose} />
      </Animated.View>
      {children}
    </Modal>
  );
}
