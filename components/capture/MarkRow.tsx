import { type ReactElement, useState } from 'react';
import { AppText, Column, Hairline, PillButton, RoundButton, Row, Sheet } from '@/components/core';
import { DevicePhoto, PhotoGrid, PhotoTile } from '@/components/photos';
import { measure } from '@/constants/design';
import { describeMarks } from '@/domain';
import type { LocalMark, LocalPhoto } from '@/lib/outbox/local-record';

interface MarkRowProps {
  mark: LocalMark;
  photos: LocalPhoto[];
  onLink: (photoName: string | null) => void;
  onRemove: () => void;
}

export function MarkRow({ mark, photos, onLink, onRemove }: MarkRowProps): ReactElement {
  const [linking, setLinking] = useState(false);
  const text = describeMarks([mark]).join();
  const linked = photos.findIndex(({ name }) => name === mark.photoName) + 1;

  function link(photoName: string | null): void {
    setLinking(false);
    onLink(photoName);
  }

  return (
    <>
      <Hairline />
      <Row>
        <Column fill>
          <AppText variant="strong" ink="rose">
            {text}
          </AppText>
          <AppText variant="caption" ink="muted">
            {linked ? `Shown in photo ${linked}` : 'No photo linked'}
          </AppText>
        </Column>
        {photos.length > 0 && (
          <RoundButton
            size={measure.gateTarget}
            icon="add-photo-alternate"
            label={`Link a photo to ${text}`}
            onPress={() => setLinking(true)}
          />
        )}
        <RoundButton
          size={measure.gateTarget}
          icon="close"
          label={`Remove ${text}`}
          onPress={onRemove}
        />
      </Row>
      {linking && (
        <Sheet title="Which photo shows it?" subtitle={text} onClose={() => setLinking(false)}>
          <PhotoGrid>
            {photos.map(({ name }, index) => (
              <PhotoTile
                key={name}
                caption={`Photo ${index + 1}`}
                label={`Link photo ${index + 1}`}
                onPress={() => link(name)}
              >
                <DevicePhoto name={name} alt={`Shot ${index + 1}`} />
              </PhotoTile>
            ))}
          </PhotoGrid>
          <PillButton look="plain" size="gate" label="No photo" onPress={() => link(null)} />
        </Sheet>
      )}
    </>
  );
}
