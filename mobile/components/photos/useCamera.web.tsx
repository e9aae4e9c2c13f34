import { launchCameraAsync } from 'expo-image-picker';
import type { PhotoCapture } from '@/hooks/photos/usePhotoCapture';
import type { Camera } from './useCamera';

/** A phone's browser opens its own camera app for this, and asks for the permission itself. */
export function useCamera(photo: PhotoCapture): Camera {
  return {
    open: () => photo.capture(async () => (await launchCameraAsync()).assets?.[0]?.uri ?? null),
    viewfinder: null,
  };
}
