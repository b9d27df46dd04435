import { type ReactElement, useState } from 'react';
import { AppText, Column, FooterBar, Panel, PillButton, ScrollBody } from '@/components/core';
import { usePhotoIntake } from '@/components/photos';
import { ConditionField, TagFields, TAGS } from '@/components/records';
import { countOf, formatContainerNo, MILESTONE_NAMES, type TimedRecord } from '@/domain';
import { useWording } from '@/hooks/useWording';
import type { LocalRecord } from '@/lib/outbox/local-record';
import { DamageMarker } from './DamageMarker';
import { DescriptionEntry } from './DescriptionEntry';
import { ShotGrid } from './ShotGrid';
import { TimeEntry } from './TimeEntry';
import { useDraft } from './useDraft';

interface CaptureFormProps {
  record: LocalRecord;
  previous: TimedRecord | undefined;
}

export function CaptureForm({ record, previous }: CaptureFormProps): ReactElement {
  const draft = useDraft(record, previous);
  const intake = usePhotoIntake();
  const { time } = useWording();
  const [unfolded, setUnfolded] = useState(TAGS.some(({ fact }) => record[fact]));
  const atGate = record.type === 'gate_in';
  const [problem] = Object.values(draft.problems);
  const warning = draft.tried ? 'rose' : 'amber';

  return (
    <>
      <ScrollBody>
        <Panel tone="gold">
          <Column centred>
            <AppText variant="display" figures ink="gold" centred>
              {formatContainerNo(record.order.containerNo)}
            </AppText>
            <AppText ink="soft" centred>
              {record.order.containerType} · {record.order.reference} · Check the number
            </AppText>
          </Column>
        </Panel>
        <ShotGrid draft={draft} intake={intake} />
        {atGate && <ConditionField {...draft.field('condition')} />}
        {record.condition === 'damaged' && <DamageMarker draft={draft} />}
        <TimeEntry draft={draft} />
        <DescriptionEntry draft={draft} />
        {unfolded && <TagFields field={draft.field} />}
        {atGate && !unfolded && (
          <PillButton
            look="plain"
            size="gate"
            icon="expand-more"
            label="Seal, plate and slot"
            onPress={() => setUnfolded(true)}
          />
        )}
      </ScrollBody>
      <FooterBar>
        <AppText ink={problem ? warning : 'soft'} centred>
          {problem ?? `${countOf(record.photos.length, 'photo')} · ${time(draft.time())}`}
        </AppText>
        {/* Saving waits for photos that are still being made ready, which it would leave behind. */}
        <PillButton
          size="gate"
          icon="check"
          label={`Save ${MILESTONE_NAMES[record.type].toLowerCase()}`}
          busy={draft.saving || intake.busy}
          onPress={draft.save}
        />
      </FooterBar>
    </>
  );
}
