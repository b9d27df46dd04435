import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/design';
import { Disc } from './Disc';

interface InitialsDiscProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function InitialsDisc({ name, ...discProps }: InitialsDiscProps): ReactElement {
  const initials = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return (
    <View aria-hidden>
      <Disc
        icon={initials.length === 0 ? 'person-outline' : undefined}
        text={initials.slice(0, 2).join('').toUpperCase()}
        {...discProps}
      />
    </View>
  );
}
