import type { ReactElement } from 'react';
import {
  Disc,
  IconLine,
  InitialsDisc,
  ListRow,
  RowPanel,
  Section,
  TintChip,
} from '@/components/core';
import { countOf, type DriverLoad, type DriverRole, ROLE_NAMES, suggestDriver } from '@/domain';

interface DriverPickerProps {
  role: DriverRole;
  drivers: DriverLoad[];
  /** Who has the job now. */
  seated: string | null;
  value: string | null;
  onChange: (driverId: string | null) => void;
}

export function DriverPicker({
  role,
  drivers,
  seated,
  value,
  onChange,
}: DriverPickerProps): ReactElement {
  const candidates = drivers.filter((driver) => driver.role === role);
  const marked = seated ?? suggestDriver(drivers, role)?.id;

  return (
    <Section
      label={ROLE_NAMES[role]}
      hint={
        candidates.length === 0
          ? 'Nobody has this role yet. The admin gives it under People.'
          : null
      }
    >
      <RowPanel role="radiogroup" aria-label={ROLE_NAMES[role]}>
        {candidates.map(({ id, displayName, activeJobs, clash }) => (
          <ListRow
            key={id}
            lead={<InitialsDisc name={displayName} tone="blue" size={42} />}
            title={displayName}
            caption={countOf(activeJobs, 'active job')}
            detail={
              id === marked && (
                <TintChip
                  label={seated ? 'Has the job' : 'Suggested'}
                  tone={seated ? 'blue' : 'mint'}
                />
              )
            }
            chosen={id === value}
            onPress={() => onChange(id)}
          >
            {clash && <IconLine icon="schedule" ink="amber" text="Another job within the hour" />}
          </ListRow>
        ))}
        <ListRow
          lead={<Disc icon="person-off" tone="grey" size={42} />}
          title={seated ? 'Remove the driver' : 'Decide later'}
          chosen={value === null}
          onPress={() => onChange(null)}
        />
      </RowPanel>
    </Section>
  );
}
