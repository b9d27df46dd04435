import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CountBadge, FontScaleLimit, Tappable } from '@/components/core';
import { corner, gap, measure, palette, tint, tones } from '@/constants/design';
import { type ContainerFace, countOf, type DamageMark, FACE_NAMES } from '@/domain';
import { FaceArt } from './FaceArt';

interface UnfoldedBoxProps {
  marks: readonly Pick<DamageMark, 'face'>[];
  chosen?: ContainerFace | null;
  /** Without it the drawing is only to be read. */
  onChoose?: (face: ContainerFace) => void;
}

const NET: ContainerFace[][] = [['roof'], ['left'], ['doors', 'floor', 'front'], ['right']];

/** The container cut open and laid flat around its floor, with a count on each damaged face. */
export function UnfoldedBox({ marks, chosen, onChoose }: UnfoldedBoxProps): ReactElement {
  function renderFace(face: ContainerFace): ReactElement {
    const count = marks.filter((mark) => mark.face === face).length;
    const style = [
      styles.face,
      face === 'doors' || face === 'front' ? styles.end : styles.side,
      count > 0 && tint('rose'),
      onChoose && styles.target,
      face === chosen && styles.chosen,
    ];
    const content = (
      <>
        <FaceArt face={face} colour={count > 0 ? tones.rose.fill : palette.hairline} />
        <AppText variant="tag" ink={count > 0 ? 'rose' : 'soft'} centred>
          {FACE_NAMES[face]}
        </AppText>
        <CountBadge count={count} tone="rose" />
      </>
    );
    if (!onChoose)
      return (
        <View key={face} style={style}>
          {content}
        </View>
      );
    return (
      <Tappable
        key={face}
        role="radio"
        aria-checked={face === chosen}
        aria-label={`${FACE_NAMES[face]}, ${countOf(count, 'mark')}`}
        onPress={() => onChoose(face)}
        style={style}
      >
        {content}
      </Tappable>
    );
  }

  return (
    <View
      role={onChoose ? 'radiogroup' : 'img'}
      aria-label="The container, unfolded"
      style={styles.net}
    >
      {NET.map((faces) => (
        <View key={faces[0]} style={styles.row}>
          <FontScaleLimit>{faces.map(renderFace)}</FontScaleLimit>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  net: { gap: 3, width: '100%', maxWidth: measure.dialog },
  row: { flexDirection: 'row', justifyContent: 'center', gap: 3 },
  face: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: gap.xs,
    minHeight: 30,
    paddingVertical: gap.hair,
    borderWidth: 1,
    borderRadius: corner.bar,
    borderColor: palette.hairlineStrong,
    backgroundColor: palette.wash,
  },
  side: { width: '50%' },
  end: { width: '23.5%' },
  target: { minHeight: measure.gateTarget },
  chosen: { borderWidth: 2, borderColor: tones.gold.ink },
});
