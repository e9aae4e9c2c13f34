import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { photoSource } from '@/services/photos/userPhotos';
import { usePhotoStore } from '@/stores/photoStore';
import { radius, tones } from '@/styles/tokens';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';

/** A record's photo: from this phone while it waits to be sent, and from the server after that. */
export function StoredPhoto({ fileId }: { fileId: string }): ReactElement {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  const { data: source, refetch } = useQuery({
    queryKey: ['photo', fileId],
    queryFn: () => photoSource(fileId),
    gcTime: 0,
  });
  const refusal = usePhotoStore(({ refused }) => refused.get(fileId));
  const retry = { label: t('common.retry'), onPress: () => void refetch().then(() => setFailed(false)) };
  return (
    <>
      <Notice message={refusal && t(refusal === 'TOO_LARGE' ? 'photos.noRoom' : 'photos.refused')} />
      <View style={styles.frame}>
        {failed ? (
          <EmptyState icon="image-off-outline" message={t('photos.unavailable')} action={retry} />
        ) : (
          source && (
            <Image
              accessible
              accessibilityLabel={t('photos.photo')}
              source={source}
              contentFit="contain"
              // A copy in the disk cache would outlive the wipe of this user's data.
              cachePolicy="memory"
              onError={() => setFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          )
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 240, overflow: 'hidden', borderRadius: radius.card, backgroundColor: tones.neutral.tint },
});
