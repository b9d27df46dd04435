import type { ReactElement } from 'react';
import { type Choice, ChoiceField, Sheet } from '@/components/core';
import { CONTAINER_TYPES, type InboxSort, kindManagedBy, OP_NAMES, OP_TYPES } from '@/domain';
import type { InboxFilter } from '@/lib/inbox';
import { useWorkspace } from '@/lib/workspace';

export type InboxView = Pick<InboxFilter, 'sort' | 'opType' | 'containerType'>;

interface FilterSheetProps {
  view: InboxView;
  onChange: (view: InboxView) => void;
  onClose: () => void;
}

const ANY = { value: undefined, label: 'Any' };
const SORTS: Choice<InboxSort>[] = [
  { value: 'planned', label: 'Planned time' },
  { value: 'waiting', label: 'Longest waiting' },
];
const OPERATIONS = [ANY, ...OP_TYPES.map((value) => ({ value, label: OP_NAMES[value] }))];
const TYPES = [ANY, ...CONTAINER_TYPES.map((value) => ({ value, label: value }))];

export function FilterSheet({ view, onChange, onClose }: FilterSheetProps): ReactElement {
  const inYard = kindManagedBy(useWorkspace().viewer.role) === 'yard';
  return (
    <Sheet
      title="Sort and filter"
      action={{ label: 'Show orders', onPress: onClose }}
      onClose={onClose}
    >
      <ChoiceField
        label="Sort by"
        choices={SORTS}
        value={view.sort}
        onChange={(sort) => onChange({ ...view, sort })}
      />
      {inYard && (
        <ChoiceField
          label="Operation"
          columns={3}
          choices={OPERATIONS}
          value={view.opType}
          onChange={(opType) => onChange({ ...view, opType })}
        />
      )}
      <ChoiceField
        label="Container type"
        columns={3}
        choices={TYPES}
        value={view.containerType}
        onChange={(containerType) => onChange({ ...view, containerType })}
      />
    </Sheet>
  );
}
