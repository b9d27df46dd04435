import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, IconLine, Row } from '@/components/core';
import { DAMAGE_NAMES, FACE_NAMES, FACT_NAMES, type RecordForm } from '@/domain';
import { TAGS } from './tags';
import { UnfoldedBox } from './UnfoldedBox';

interface FindingsProps {
  record: RecordForm;
}

/** A record's description, damage marks, seal number, truck plate and yard slot. */
export function Findings({ record }: FindingsProps): ReactElement {
  const { description, marks = [] } = record;
  const tags = TAGS.filter(({ fact }) => record[fact]);
  return (
    <>
      {description ? <AppText selectable>{description}</AppText> : null}
      {marks.length > 0 && <UnfoldedBox marks={marks} />}
      {marks.length > 0 && (
        <Column>
          {marks.map(({ face, kind, photoIndex }, index) => (
            <IconLine
              key={index}
              icon="report-problem"
              ink="rose"
              text={`${FACE_NAMES[face]}: ${DAMAGE_NAMES[kind].toLowerCase()}${photoIndex === null ? '' : ` (photo ${photoIndex + 1})`}`}
            />
          ))}
        </Column>
      )}
      {tags.length > 0 && (
        <Row wrap top gap="ms">
          {tags.map(({ fact }) => (
            <Column key={fact} style={styles.tag}>
              <AppText variant="label" ink="muted">
                {FACT_NAMES[fact]}
              </AppText>
              <AppText variant="strong" selectable>
                {record[fact]}
              </AppText>
            </Column>
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tag: { flexGrow: 1, flexShrink: 1 },
});
