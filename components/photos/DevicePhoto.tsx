import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/lib/services';
import { MissingPhoto } from './MissingPhoto';

interface DevicePhotoProps extends Pick<ImageProps, 'contentFit'> {
  name: string;
  alt: string;
}

/** Fills its parent with a photo that is still on this device. */
export function DevicePhoto({ name, alt, contentFit }: DevicePhotoProps): ReactElement | null {
  const { store } = useServices().device;
  const { data: uri, isError } = useQuery({
    queryKey: ['device-photo', name],
    queryFn: () => store.photoUri(name),
    gcTime: 0,
    meta: { fleeting: true },
  });
  if (isError) return <MissingPhoto />;
  return uri ? (
    <Image
      source={uri}
      accessibilityLabel={alt}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
