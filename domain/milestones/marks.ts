import { DAMAGE_NAMES, FACE_NAMES } from '../words';
import { CONTAINER_FACES, type DamageMark } from './milestone';

/** One line for each damaged face: "Left side: dent, rust". */
export function describeMarks(marks: readonly Pick<DamageMark, 'face' | 'kind'>[]): string[] {
  return CONTAINER_FACES.flatMap((face) => {
    const kinds = marks.filter((mark) => mark.face === face).map(({ kind }) => DAMAGE_NAMES[kind]);
    return kinds.length > 0 ? [`${FACE_NAMES[face]}: ${kinds.join(', ').toLowerCase()}`] : [];
  });
}
