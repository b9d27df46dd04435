import { type ReactElement, useState } from 'react';
import { Glyph, Panel, Section } from '@/components/core';
import {
  DevicePhoto,
  IntakeButtons,
  PhotoGrid,
  type PhotoIntake,
  PhotoTile,
} from '@/components/photos';
import { LIMITS, PHOTO_LABEL_NAMES } from '@/domain';
import type { Shot } from '@/lib/outbox/local-record';
import { missingShots, takeShot } from '@/lib/outbox/shots';
import { useWorkspace } from '@/lib/workspace';
import { ShotSheet } from './ShotSheet';
import type { Draft } from './useDraft';

interface ShotGridProps {
  draft: Draft;
  intake: PhotoIntake;
}

/** The photos taken so far, then a vacant tile for each shot that is still suggested. */
export function ShotGrid({ draft, intake }: ShotGridProps): ReactElement {
  const workspace = useWorkspace();
  // By place, so that the sheet stays open on a retake.
  const [openAt, setOpenAt] = useState(-1);
  const { record } = draft;
  const { photos } = record;
  const opened = photos[openAt];
  const suggested = missingShots(record).slice(0, LIMITS.photosPerRecord - photos.length);

  function shoot(shot: Shot): void {
    intake.open(shot.source, (source) =>
      takeShot(workspace, record, { ...shot, source }, draft.time()),
    );
  }

  return (
    <Section
      label="Photos"
      aside={`${photos.length} of ${LIMITS.photosPerRecord} · one is enough`}
      problem={draft.tried ? draft.problems.photoUrls : null}
    >
      <Panel>
        <PhotoGrid>
          {photos.map(({ name, label }, index) => (
            <PhotoTile
              key={name}
              ink="main"
              caption={label ? PHOTO_LABEL_NAMES[label] : `Photo ${index + 1}`}
              label={`Open photo ${index + 1}`}
              onPress={() => setOpenAt(index)}
            >
              <DevicePhoto name={name} alt={`Shot ${index + 1}`} />
            </PhotoTile>
          ))}
          {suggested.map((label) => (
            <PhotoTile
              key={label}
              vacant
              ink="muted"
              caption={PHOTO_LABEL_NAMES[label]}
              label={`Photograph: ${PHOTO_LABEL_NAMES[label]}`}
              onPress={() => shoot({ source: 'camera', label })}
            >
              <Glyph name="add-a-photo" size={24} ink={label === suggested[0] ? 'gold' : 'muted'} />
            </PhotoTile>
          ))}
        </PhotoGrid>
        <IntakeButtons intake={intake} onAdd={(source) => shoot({ source })} />
      </Panel>
      {opened && (
        <ShotSheet
          draft={draft}
          photo={opened}
          remark={intake.remark}
          onRetake={() => shoot({ source: 'camera', label: opened.label, replaces: opened.name })}
          onClose={() => setOpenAt(-1)}
        />
      )}
    </Section>
  );
}
