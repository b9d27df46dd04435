import { type ReactElement, useState } from 'react';
import {
  AppText,
  Column,
  Hairline,
  IconLine,
  InitialsDisc,
  Panel,
  RoundButton,
  Row,
  TintChip,
} from '@/components/core';
import { ROLE_TONES } from '@/constants/signals';
import { ROLE_NAMES, type User } from '@/domain';
import { NameSheet } from './NameSheet';

interface IdentityPanelProps {
  me: User;
}

export function IdentityPanel({ me }: IdentityPanelProps): ReactElement {
  const [renaming, setRenaming] = useState(false);
  return (
    <Panel>
      <Row gap="ms">
        <InitialsDisc name={me.displayName} size={64} />
        <Column fill gap="xs">
          <AppText variant="heading">{me.displayName}</AppText>
          <Row>
            <TintChip label={ROLE_NAMES[me.role]} tone={ROLE_TONES[me.role]} />
          </Row>
        </Column>
        <RoundButton icon="edit" label="Change your name" onPress={() => setRenaming(true)} />
      </Row>
      <Hairline />
      <IconLine
        icon={me.email ? 'mail-outline' : 'phone-iphone'}
        text={me.email ?? me.phone ?? ''}
      />
      {renaming && <NameSheet name={me.displayName} onClose={() => setRenaming(false)} />}
    </Panel>
  );
}
