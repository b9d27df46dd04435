import type { ReactElement } from 'react';
import { AppText, Column, IconLine, Row, TintChip } from '@/components/core';
import { CONDITION_SIGNALS } from '@/constants/signals';
import { CONDITION_NAMES, DAMAGE_NAMES, FACE_NAMES, FACT_NAMES, type RecordForm } from '@/domain';
import { TAGS } from './tags';
import { UnfoldedBox } from './UnfoldedBox';

interface FindingsProps {
  record: RecordForm;
}

/** What a record says of the container: its condition, description, marks, seal, plate and slot. */
export function Findings({ record }: FindingsProps): ReactElement {
  const { condition, description, marks = [] } = record;
  const tags = TAGS.filter(({ fact }) => record[fact]);
  return (
    <>
      {condition && (
        <Row>
          <TintChip label={CONDITION_NAMES[condition]} {...CONDITION_SIGNALS[condition]} />
        </Row>
      )}
      {description ? <AppText selectable>{description}</AppText> : null}
      {marks.length > 0 && <UnfoldedBox marks={marks} />}
      {marks.length + tags.length > 0 && (
        <Column>
          {marks.map(({ face, kind, photoIndex }, place) => (
            <IconLine
              key={place}
              icon="report-problem"
              ink="rose"
              text={`${FACE_NAMES[face]}: ${DAMAGE_NAMES[kind].toLowerCase()}${photoIndex === null ? '' : ` (photo ${photoIndex + 1})`}`}
            />
          ))}
          {tags.map(({ fact, icon }) => (
            <IconLine key={fact} icon={icon} text={`${FACT_NAMES[fact]} ${record[fact]}`} />
          ))}
        </Column>
      )}
    </>
  );
}
