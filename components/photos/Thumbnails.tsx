import type { ReactElement } from 'react';
import { type Fault, type Milestone, PHOTO_LABEL_NAMES, thumbnailOf } from '@/domain';
import { openPhotos } from '@/lib/navigation';
import { PhotoGrid } from './PhotoGrid';
import { PhotoTile } from './PhotoTile';
import { ServerPhoto } from './ServerPhoto';

interface ThumbnailsProps {
  of: Milestone | Fault;
}

export function Thumbnails({ of: entry }: ThumbnailsProps): ReactElement {
  return (
    <PhotoGrid>
      {entry.photoUrls.map((url, index) => {
        const label = 'photos' in entry ? entry.photos[index]?.label : null;
        const caption = label && PHOTO_LABEL_NAMES[label];
        return (
          <PhotoTile
            key={url}
            caption={caption}
            label={`View photo ${index + 1}`}
            onPress={() => openPhotos(entry.orderId, entry.id, index)}
          >
            <ServerPhoto url={thumbnailOf(url)} alt={`Photo ${index + 1}`} />
          </PhotoTile>
        );
      })}
    </PhotoGrid>
  );
}
