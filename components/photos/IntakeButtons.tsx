import type { ReactElement } from 'react';
import { NoticePanel, PillButton, ProblemLine, Row } from '@/components/core';
import type { PhotoSource } from '@/domain';
import { useServices } from '@/lib/services';
import type { PhotoIntake } from './usePhotoIntake';

interface IntakeButtonsProps {
  intake: PhotoIntake;
  onAdd: (source: PhotoSource) => void;
}

export function IntakeButtons({ intake, onAdd }: IntakeButtonsProps): ReactElement {
  const { openSettings } = useServices().device;
  const where = openSettings ? '' : ' Allow it in your browser’s settings for this site.';
  return (
    <>
      <Row wrap>
        <PillButton
          grow
          look="plain"
          size="gate"
          icon="photo-camera"
          label="Camera"
          busy={intake.busy}
          onPress={() => onAdd('camera')}
        />
        <PillButton
          grow
          look="plain"
          size="gate"
          icon="photo-library"
          label="Gallery"
          busy={intake.busy}
          onPress={() => onAdd('gallery')}
        />
      </Row>
      <ProblemLine problem={intake.remark} />
      {intake.cameraDenied && (
        <NoticePanel
          icon="no-photography"
          text={`The camera is not allowed, so the gallery opens instead.${where}`}
          action={openSettings && { label: 'Open settings', onPress: openSettings }}
        />
      )}
    </>
  );
}
