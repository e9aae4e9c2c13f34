import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import type { PhotoCapture } from '@/hooks/photos/usePhotoCapture';
import { color, space } from '@/styles/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { Row } from '../layout/Row';

/** Asks for the camera, then shows it. A refusal closes it and leaves the form as it was. */
export function Viewfinder({ photo, onClose }: { photo: PhotoCapture; onClose(): void }): ReactElement | null {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [stage, setStage] = useState<'asking' | 'unavailable' | 'starting' | 'ready' | 'shooting'>('asking');

  useEffect(() => {
    void Camera.requestCameraPermissionsAsync().then(({ granted }) => setStage(granted ? 'starting' : 'unavailable'));
  }, []);
  useEffect(() => {
    if (stage !== 'unavailable') return;
    photo.noteNoCamera();
    onClose();
  }, [stage, photo, onClose]);

  async function shoot(): Promise<string | null> {
    setStage('shooting');
    return (await camera.current?.takePictureAsync().finally(onClose))?.uri ?? null;
  }

  if (stage === 'asking' || stage === 'unavailable') return null;
  return (
    <Modal aria-label={t('photos.take')} onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.frame}>
          <CameraView
            ref={camera}
            style={styles.view}
            onCameraReady={() => setStage('ready')}
            onMountError={() => setStage('unavailable')}
          />
          <Row style={styles.actions}>
            <ActionButton kind="quiet" label={t('common.cancel')} onPress={onClose} />
            <ActionButton
              grow={1}
              icon="camera"
              label={t('photos.shoot')}
              disabled={stage !== 'ready'}
              onPress={() => photo.capture(shoot)}
            />
          </Row>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: color.text },
  view: { flex: 1 },
  actions: { padding: space.lg },
});
