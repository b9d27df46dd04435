import { type ReactElement, useState } from 'react';
import { ConsequenceDialog, PillButton, Row } from '@/components/core';
import { type Fault, type FaultAction, objectionToFaultAction, type Order } from '@/domain';
import { useTask } from '@/hooks/useTask';
import { useOrderActions } from '@/lib/order-actions';
import { useWorkspace } from '@/lib/workspace';
import { CostSheet } from './CostSheet';
import { RepairSheet } from './RepairSheet';

interface FaultActionsProps {
  order: Order;
  fault: Fault;
}

type Step = 'approved' | 'rejected' | 'cost' | 'repaired' | 'discard';

export function FaultActions({ order, fault }: FaultActionsProps): ReactElement | null {
  const { viewer } = useWorkspace();
  const { updateFault, discardFault } = useOrderActions();
  const task = useTask();
  const [step, setStep] = useState<Step | null>(null);
  const may = (action: FaultAction): boolean =>
    !objectionToFaultAction(action, order, viewer, fault);
  if (!step && !may('answer') && !may('give_cost')) return null;

  const close = (): void => setStep(null);
  const costVerb = fault.estCost ? 'Change cost' : 'Give a cost';
  const withdraw = (): void =>
    task.run(() => updateFault(fault.id, { estCost: null }), {
      done: 'Cost withdrawn',
      failed: 'Not withdrawn',
    });

  return (
    <Row wrap>
      {may('answer') && (
        <PillButton grow look="plain" label="Reject" onPress={() => setStep('rejected')} />
      )}
      {may('answer') && (
        <PillButton grow icon="check" label="Approve" onPress={() => setStep('approved')} />
      )}
      {may('discard') && (
        <PillButton grow look="plain" label="Discard" onPress={() => setStep('discard')} />
      )}
      {may('withdraw_cost') && (
        <PillButton grow look="plain" label="Withdraw cost" busy={task.busy} onPress={withdraw} />
      )}
      {may('give_cost') && (
        <PillButton
          grow
          look={fault.estCost ? 'plain' : 'filled'}
          label={may('send_on') ? 'Send to customer' : costVerb}
          onPress={() => setStep('cost')}
        />
      )}
      {may('mark_repaired') && !fault.draft && (
        <PillButton
          grow
          look={fault.estCost ? 'filled' : 'plain'}
          label="Mark repaired"
          onPress={() => setStep('repaired')}
        />
      )}

      {(step === 'approved' || step === 'rejected') && (
        <RepairSheet fault={fault} answer={step} onClose={close} />
      )}
      {step === 'cost' && <CostSheet fault={fault} onClose={close} />}
      {step === 'repaired' && (
        <ConsequenceDialog
          harmless
          icon="build"
          title="Is the repair done?"
          consequence={`The fault is closed for good${fault.estCost ? '' : ', at no charge'}, and the customer is told.`}
          verb="Mark repaired"
          keepVerb="Not yet"
          done="Fault repaired"
          onConfirm={() => updateFault(fault.id, { status: 'repaired' })}
          onClose={close}
        />
      )}
      {step === 'discard' && (
        <ConsequenceDialog
          icon="delete-outline"
          title="Discard this draft?"
          consequence="The gate-in and its photos stay. The customer never sees the draft."
          verb="Discard draft"
          keepVerb="Keep draft"
          done="Draft discarded"
          onConfirm={() => discardFault(fault.id)}
          onClose={close}
        />
      )}
    </Row>
  );
}
