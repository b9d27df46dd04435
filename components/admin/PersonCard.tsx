import { type ReactElement, useState } from 'react';
import { InitialsDisc, ListRow, Row, RowPanel, TintChip } from '@/components/core';
import { ROLE_TONES } from '@/constants/signals';
import { ROLE_NAMES, type User } from '@/domain';
import { RoleSheet } from './RoleSheet';

interface PersonCardProps {
  person: User;
}

export function PersonCard({ person }: PersonCardProps): ReactElement {
  const [changing, setChanging] = useState(false);
  const { displayName, role, email, phone } = person;
  return (
    <>
      <RowPanel>
        <ListRow
          lead={<InitialsDisc name={displayName} tone={ROLE_TONES[role]} size={42} />}
          title={displayName}
          caption={email ?? phone}
          onPress={role === 'admin' ? undefined : () => setChanging(true)}
        >
          <Row>
            <TintChip label={ROLE_NAMES[role]} tone={ROLE_TONES[role]} />
          </Row>
        </ListRow>
      </RowPanel>
      {changing && <RoleSheet person={person} onClose={() => setChanging(false)} />}
    </>
  );
}
