import type { ReactElement } from 'react';
import { InitialsDisc, ListRow, Row, RowPanel, TintChip } from '@/components/core';
import { ROLE_TONES } from '@/constants/signals';
import { ROLE_NAMES, type User } from '@/domain';

interface PersonCardProps {
  person: User;
  onPress: () => void;
}

export function PersonCard({ person, onPress }: PersonCardProps): ReactElement {
  const { displayName, role, email, phone } = person;
  return (
    <RowPanel>
      <ListRow
        lead={<InitialsDisc name={displayName} tone={ROLE_TONES[role]} size={42} />}
        title={displayName}
        caption={email ?? phone}
        onPress={role === 'admin' ? undefined : onPress}
      >
        <Row>
          <TintChip label={ROLE_NAMES[role]} tone={ROLE_TONES[role]} />
        </Row>
      </ListRow>
    </RowPanel>
  );
}
