import type { ReactElement } from 'react';
import { TextField } from '@/components/core';
import { FACT_NAMES } from '@/domain';
import type { FieldBinding } from '@/hooks/useCheckedForm';
import { type Tag, TAGS } from './tags';

interface TagFieldsProps {
  field: (tag: Tag) => FieldBinding<string>;
}

export function TagFields({ field }: TagFieldsProps): ReactElement[] {
  return TAGS.map(({ fact, icon }) => (
    <TextField
      key={fact}
      optional
      label={FACT_NAMES[fact]}
      icon={icon}
      autoCapitalize="characters"
      autoCorrect={false}
      {...field(fact)}
    />
  ));
}
