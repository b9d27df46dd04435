import { type ReactElement, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { AppText, BackHeader, Column, FooterBar, RoundButton, Row } from '@/components/core';
import { ServerPhoto } from '@/components/photos';
import {
  type Fault,
  type Milestone,
  MILESTONE_NAMES,
  type Order,
  PHOTO_LABEL_NAMES,
  PHOTO_SOURCE_NAMES,
} from '@/domain';
import { useShortcuts } from '@/hooks/useShortcuts';
import { orderName } from '@/lib/format';
import { goBack, orderPath } from '@/lib/navigation';

interface PhotoViewerProps {
  order: Order;
  entry: Milestone | Fault;
  first: number;
}

export function PhotoViewer({ order, entry, first }: PhotoViewerProps): ReactElement {
  const { photoUrls } = entry;
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(photoUrls[first] ? first : 0);
  const [stage, setStage] = useState<LayoutRectangle | null>(null);
  const step = (by: number): void =>
    gallery.current?.setIndex((index + by + photoUrls.length) % photoUrls.length);
  useShortcuts({
    arrowleft: () => step(-1),
    arrowright: () => step(1),
    escape: () => goBack(orderPath(order.id)),
  });

  const { label, source } = ('photos' in entry && entry.photos[index]) || {};
  const caption = [
    `${index + 1} of ${photoUrls.length}`,
    label && PHOTO_LABEL_NAMES[label],
    source && PHOTO_SOURCE_NAMES[source],
  ];

  return (
    <>
      <BackHeader
        title={`${'type' in entry ? MILESTONE_NAMES[entry.type] : 'Fault'} photos`}
        subtitle={orderName(order)}
        parent={orderPath(order.id)}
      />
      <GestureHandlerRootView
        style={styles.stage}
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      >
        {stage && (
          <Gallery
            ref={gallery}
            data={photoUrls}
            initialIndex={index}
            keyExtractor={(url) => url}
            tapOnEdgeToItem={false}
            onIndexChange={setIndex}
            renderItem={(url, place) => (
              <View style={[styles.slide, { width: stage.width, height: stage.height }]}>
                <ServerPhoto url={url} alt={`Photo ${place + 1}, full size`} contentFit="contain" />
              </View>
            )}
          />
        )}
      </GestureHandlerRootView>
      <FooterBar>
        <Row>
          {photoUrls.length > 1 && (
            <RoundButton icon="chevron-left" label="Previous photo" onPress={() => step(-1)} />
          )}
          <Column fill>
            <AppText variant="strong" centred aria-live="polite">
              {caption.filter(Boolean).join(' · ')}
            </AppText>
            <AppText variant="caption" ink="muted" centred>
              Pinch or double-tap to zoom
            </AppText>
          </Column>
          {photoUrls.length > 1 && (
            <RoundButton icon="chevron-right" label="Next photo" onPress={() => step(1)} />
          )}
        </Row>
      </FooterBar>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  // A browser would otherwise start dragging the image itself, and the swipe would never arrive.
  slide: { pointerEvents: 'none' },
});
