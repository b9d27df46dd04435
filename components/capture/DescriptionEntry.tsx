import type { ReactElement } from 'react';
import { Column, OptionCell, Row, TextField } from '@/components/core';
import type { Condition } from '@/domain';
import type { Draft } from './useDraft';

interface DescriptionEntryProps {
  draft: Draft;
}

const PHRASES: Record<Condition, string[]> = {
  good: ['Seal intact', 'No visible damage', 'Doors close properly', 'Arrived late'],
  damaged: ['Damaged on arrival', 'Seal broken', 'Not watertight', 'Doors do not close'],
  dirty: ['Needs sweeping', 'Needs washing', 'Oil on the floor', 'Strong smell'],
};

export function DescriptionEntry({ draft }: DescriptionEntryProps): ReactElement {
  const description = draft.field('description');
  const { value: text, onChange } = description;

  function toggle(sentence: string): void {
    const rest = text.replace(`${sentence} `, '').replace(sentence, '');
    onChange((rest === text ? `${text.trimEnd()} ${sentence}` : rest).trim());
  }

  return (
    <Column gap="sm">
      <TextField
        multiline
        optional
        label="Description"
        placeholder="Tap a phrase, or type"
        {...description}
      />
      <Row wrap>
        {PHRASES[draft.record.condition ?? 'good'].map((phrase) => (
          <OptionCell
            key={phrase}
            gate
            role="checkbox"
            label={phrase}
            chosen={text.includes(`${phrase}.`)}
            onPress={() => toggle(`${phrase}.`)}
          />
        ))}
      </Row>
    </Column>
  );
}
