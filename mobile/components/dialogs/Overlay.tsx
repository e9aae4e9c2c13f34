import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** A modal over the whole window. Left alone, it would turn an iPhone upright as it opened. */
export function Overlay(props: ModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      {...props}
    />
  );
}
