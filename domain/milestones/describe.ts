import type { Instant } from '../time';
import { CONDITION_NAMES, DAMAGE_NAMES, FACE_NAMES, FACT_NAMES } from '../words';
import {
  CONTAINER_FACES,
  type Correction,
  type DamageMark,
  type Fact,
  FACTS,
  type RecordFacts,
} from './milestone';

/** One line for each damaged face: "Left side: dent, rust". */
export function describeMarks(marks: readonly Pick<DamageMark, 'face' | 'kind'>[]): string[] {
  return CONTAINER_FACES.flatMap((face) => {
    const kinds = marks.filter((mark) => mark.face === face).map(({ kind }) => DAMAGE_NAMES[kind]);
    return kinds.length > 0 ? [`${FACE_NAMES[face]}: ${kinds.join(', ').toLowerCase()}`] : [];
  });
}

export interface FactChange {
  name: string;
  before: string;
  after: string;
}

/** Each fact that a correction changed, in words. */
export function describeCorrection(
  correction: Correction,
  formatTime: (time: Instant) => string,
): FactChange[] {
  function inWords(facts: Partial<RecordFacts>, fact: Fact): string {
    if (fact === 'occurredAt' && facts.occurredAt) return formatTime(facts.occurredAt);
    if (fact === 'condition' && facts.condition) return CONDITION_NAMES[facts.condition];
    return facts[fact] || 'None';
  }
  return FACTS.filter((fact) => fact in correction.after).map((fact) => ({
    name: FACT_NAMES[fact],
    before: inWords(correction.before, fact),
    after: inWords(correction.after, fact),
  }));
}
