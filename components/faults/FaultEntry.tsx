import { type ReactElement, useEffect, useState } from 'react';
import {
  AmountField,
  FooterBar,
  Panel,
  PillButton,
  ProblemLine,
  ScrollBody,
  Section,
  TextField,
} from '@/components/core';
import {
  DevicePhoto,
  IntakeButtons,
  PhotoGrid,
  PhotoTile,
  usePhotoIntake,
} from '@/components/photos';
import { type FaultForm, manages, type Order, readFaultForm } from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { isRefusal } from '@/lib/api';
import { goBack, orderPath } from '@/lib/navigation';
import { useOrderActions } from '@/lib/order-actions';
import { newId } from '@/lib/services';
import { useWorkspace } from '@/lib/workspace';
import { COST_FIELD } from './CostSheet';
import { DiscardFaultGuard } from './DiscardFaultGuard';
import { useFaultPhotos } from './useFaultPhotos';

interface FaultEntryProps {
  order: Order;
}

export function FaultEntry({ order }: FaultEntryProps): ReactElement {
  const { device, viewer } = useWorkspace();
  const { raiseFault } = useOrderActions();
  const [id, setId] = useState(() => newId(device));
  const [isSaved, setIsSaved] = useState(false);
  const photos = useFaultPhotos();
  const intake = usePhotoIntake();

  async function submitFault(content: FaultForm): Promise<void> {
    try {
      await raiseFault(order.id, { ...content, id, photoUrls: await photos.upload() });
      setIsSaved(true);
    } catch (error) {
      // id_taken means that an earlier request succeeded and its response was lost.
      if (!isRefusal(error, 'id_taken')) throw error;
      setId(newId(device));
      throw new Error('Your earlier try went through. Raise this only if it is a second fault');
    }
  }

  const form = useCheckedForm({
    initial: { description: '', estCost: '' },
    read: (typed) => readFaultForm({ ...typed, photoUrls: photos.names }),
    send: submitFault,
    done: 'Fault raised',
  });
  const hasUnsavedInput = !isSaved && (form.isDirty || photos.names.length > 0);

  // Navigates after the render that unmounts DiscardFaultGuard, which would block it.
  useEffect(() => {
    if (isSaved) goBack(orderPath(order.id));
  }, [isSaved, order.id]);

  return (
    <>
      <ScrollBody>
        <TextField
          multiline
          label="Description"
          placeholder="What is wrong, and where"
          {...form.field('description')}
        />
        <Section label="Photos" aside="Optional">
          <Panel>
            <PhotoGrid>
              {photos.names.map((name, index) => (
                <PhotoTile
                  key={name}
                  caption="Remove"
                  ink="blue"
                  label={`Remove photo ${index + 1}`}
                  onPress={() => photos.drop(name)}
                >
                  <DevicePhoto name={name} alt={`Photo ${index + 1}`} />
                </PhotoTile>
              ))}
            </PhotoGrid>
            <IntakeButtons intake={intake} onAdd={(source) => intake.open(source, photos.pick)} />
          </Panel>
        </Section>
        {manages(viewer, order) && (
          <AmountField {...COST_FIELD} optional {...form.field('estCost')} />
        )}
      </ScrollBody>
      <FooterBar>
        <ProblemLine problem={form.failure} />
        <PillButton
          size="main"
          icon="build"
          label="Raise fault"
          busy={form.busy || intake.busy}
          onPress={form.submit}
        />
      </FooterBar>
      {hasUnsavedInput && <DiscardFaultGuard />}
    </>
  );
}
