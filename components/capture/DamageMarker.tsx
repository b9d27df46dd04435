import { type ReactElement, useState } from 'react';
import { AppText, Column, OptionCell, Panel, Row, Section } from '@/components/core';
import { UnfoldedBox } from '@/components/records';
import { type ContainerFace, DAMAGE_KINDS, DAMAGE_NAMES, FACE_NAMES } from '@/domain';
import type { LocalMark } from '@/lib/outbox/local-record';
import { MarkRow } from './MarkRow';
import type { Draft } from './useDraft';

interface DamageMarkerProps {
  draft: Draft;
}

export function DamageMarker({ draft }: DamageMarkerProps): ReactElement {
  const [face, setFace] = useState<ContainerFace | null>(null);
  const { value: marks, onChange: setMarks } = draft.field('marks');
  const remove = (mark: LocalMark): void => setMarks(marks.filter((other) => other !== mark));

  return (
    <Section label="Where is the damage?" aside="Optional">
      <Panel>
        <Column centred>
          <UnfoldedBox marks={marks} chosen={face} onChoose={setFace} />
        </Column>
        <AppText ink="soft" centred>
          {face ? `${FACE_NAMES[face]}: what is wrong there?` : 'Tap the face that is damaged.'}
        </AppText>
        {face && (
          <Row wrap>
            {DAMAGE_KINDS.map((kind) => {
              const mark = marks.find((other) => other.face === face && other.kind === kind);
              const toggle = (): void =>
                mark ? remove(mark) : setMarks([...marks, { face, kind, photoName: null }]);
              return (
                <OptionCell
                  key={kind}
                  gate
                  role="checkbox"
                  tone="rose"
                  label={DAMAGE_NAMES[kind]}
                  chosen={Boolean(mark)}
                  onPress={toggle}
                />
              );
            })}
          </Row>
        )}
        {marks.map((mark) => (
          <MarkRow
            key={mark.face + mark.kind}
            mark={mark}
            photos={draft.record.photos}
            onLink={(photoName) =>
              setMarks(marks.map((other) => (other === mark ? { ...mark, photoName } : other)))
            }
            onRemove={() => remove(mark)}
          />
        ))}
      </Panel>
    </Section>
  );
}
