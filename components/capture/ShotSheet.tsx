import type { ReactElement } from 'react';
import { ChoiceField, PillButton, ProblemLine, Row, Sheet } from '@/components/core';
import { DevicePhoto, PhotoTile } from '@/components/photos';
import { PHOTO_LABEL_NAMES, PHOTO_LABELS, type PhotoLabel } from '@/domain';
import { useTask } from '@/hooks/useTask';
import type { LocalPhoto } from '@/lib/outbox/local-record';
import { removePhoto } from '@/lib/outbox/shots';
import { useWorkspace } from '@/lib/workspace';
import type { Draft } from './useDraft';

interface ShotSheetProps {
  draft: Draft;
  photo: LocalPhoto;
  remark: string | null;
  onRetake: () => void;
  onClose: () => void;
}

const LABELS = PHOTO_LABELS.map((value) => ({ value, label: PHOTO_LABEL_NAMES[value] }));

export function ShotSheet({
  draft,
  photo,
  remark,
  onRetake,
  onClose,
}: ShotSheetProps): ReactElement {
  const workspace = useWorkspace();
  const task = useTask();
  const { record, enter } = draft;

  function remove(): void {
    onClose();
    task.run(() => removePhoto(workspace, record, photo.name), { failed: 'Not removed' });
  }

  function relabel(label: PhotoLabel): void {
    enter((stored) => ({
      ...stored,
      photos: stored.photos.map((other) =>
        other.name === photo.name ? { ...other, label } : other,
      ),
    }));
  }

  return (
    <Sheet title={`Photo ${record.photos.indexOf(photo) + 1}`} onClose={onClose}>
      <PhotoTile>
        <DevicePhoto name={photo.name} alt="The photo, large" contentFit="contain" />
      </PhotoTile>
      <Row wrap>
        <PillButton
          grow
          look="plain"
          size="gate"
          icon="photo-camera"
          label="Retake"
          onPress={onRetake}
        />
        <PillButton
          grow
          look="plain"
          size="gate"
          icon="delete-outline"
          label="Remove"
          onPress={remove}
        />
      </Row>
      <ProblemLine problem={remark} />
      <ChoiceField
        gate
        label="What it shows"
        columns={3}
        choices={LABELS}
        value={photo.label}
        onChange={relabel}
      />
    </Sheet>
  );
}
