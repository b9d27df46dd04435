import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/lib/workspace';
import { type ConnectionStatus, useConnection } from '@/store/connection';
import { MissingPhoto } from './MissingPhoto';

interface ServerPhotoProps extends Pick<ImageProps, 'contentFit'> {
  url: string;
  alt: string;
}

/** Fills its parent with a stored photo. The token goes to the API's address, whatever `url` holds. */
export function ServerPhoto({ url, alt, contentFit }: ServerPhotoProps): ReactElement {
  const { apiUrl, token } = useWorkspace();
  const status = useConnection((connection) => connection.status);
  // It is tried again when the connection changes.
  const [failedWhile, setFailedWhile] = useState<ConnectionStatus | null>(null);
  if (failedWhile && failedWhile !== status) setFailedWhile(null);
  const source = useMemo(
    () => ({
      uri: `${apiUrl}/${url.replace('/api/', '')}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [apiUrl, token, url],
  );

  if (failedWhile) return <MissingPhoto />;
  return (
    <Image
      source={source}
      accessibilityLabel={alt}
      contentFit={contentFit}
      onError={() => setFailedWhile(status)}
      style={StyleSheet.absoluteFill}
    />
  );
}
