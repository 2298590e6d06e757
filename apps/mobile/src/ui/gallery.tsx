import type { Photo } from '@tackle/core';
import { useRef, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '@/i18n';
import { IconButton } from './button';
import { ChevronLeft, ChevronRight, X } from './icons';
import { Column, Row } from './layout';
import { useCloseOnLeaving } from './navigation';
import { Picture, Thumbnail } from './picture';
import { Text } from './text';
import { lightColors, radius, useColors, useIsWide, useReducedMotion } from './theme';
import { Touch } from './touch';
import { Zoomable } from './zoomable';

interface StepsProps {
  index: number;
  count: number;
  onChange(index: number): void;
}

function Steps({ index, count, onChange }: StepsProps) {
  const { t } = useText();
  const steps = [
    { to: index - 1, icon: ChevronLeft, label: t('photos.previous'), side: { left: 8 } },
    { to: index + 1, icon: ChevronRight, label: t('photos.next'), side: { right: 8 } },
  ];
  return steps
    .filter(({ to }) => to >= 0 && to < count)
    .map(({ to, side, ...button }) => (
      <IconButton
        key={button.label}
        {...button}
        color="onBrand"
        onPress={() => onChange(to)}
        style={[styles.over, styles.step, side]}
      />
    ));
}

/** Photos on the whole screen, to zoom into. */
export function PhotoViewer({ urls, first = 0, onClose }: { urls: string[]; first?: number; onClose(): void }) {
  const { t } = useText();
  const { top } = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  useCloseOnLeaving(onClose);
  const label = t('photos.nth', { nth: index + 1, total: urls.length });
  return (
    <Modal statusBarTranslucent onRequestClose={onClose} aria-label={label}>
      <View style={styles.viewer}>
        <Zoomable key={index}>
          <Picture url={urls[index] ?? ''} label={label} contentFit="contain" style={styles.viewer} />
        </Zoomable>
        <Steps index={index} count={urls.length} onChange={setIndex} />
        <IconButton
          icon={X}
          color="onBrand"
          label={t('common.close')}
          onPress={onClose}
          style={[styles.over, { top: top + 8, right: 8 }]}
        />
      </View>
    </Modal>
  );
}

export function Gallery({ photos }: { photos: Photo[] }) {
  const { t } = useText();
  const colors = useColors();
  const isWide = useIsWide();
  const animated = !useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const [viewing, setViewing] = useState(false);
  const show = (wanted: number) => pager.current?.scrollTo({ x: wanted * width, animated });
  const nth = (at: number) => t('photos.nth', { nth: at + 1, total: photos.length });
  const aspectRatio = isWide ? 1.15 : 1;

  return (
    <Column>
      <View
        style={[{ aspectRatio, maxHeight: 560, width: '100%' }, isWide && styles.rounded]}
        onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
      >
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photos.map((photo, at) => (
            <Touch
              key={photo.url}
              aria-label={nth(at)}
              onPress={() => setViewing(true)}
              style={{ width, height: '100%' }}
            >
              <Picture
                url={photo.mediumUrl}
                placeholder={photo.placeholder}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            </Touch>
          ))}
        </ScrollView>
        {isWide && <Steps index={index} count={photos.length} onChange={show} />}
        {photos.length > 1 && (
          <Text variant="label" color="onBrand" style={[styles.over, styles.counter]}>
            {index + 1}/{photos.length}
          </Text>
        )}
      </View>
      {isWide && photos.length > 1 && (
        <Row wrap>
          {photos.map((photo, at) => (
            <Touch
              key={photo.url}
              aria-label={nth(at)}
              onPress={() => show(at)}
              style={[styles.thumb, { borderColor: at === index ? colors.primary : 'transparent' }]}
            >
              <Thumbnail photo={photo} size={60} />
            </Touch>
          ))}
        </Row>
      )}
      {viewing && (
        <PhotoViewer urls={photos.map((photo) => photo.url)} first={index} onClose={() => setViewing(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: '#000' },
  rounded: { borderRadius: radius.card, overflow: 'hidden' },
  over: { position: 'absolute', backgroundColor: lightColors.scrim },
  step: { top: '50%', marginTop: -22 },
  counter: { right: 12, bottom: 12, paddingHorizontal: 10, paddingVertical: 2, borderRadius: 12, overflow: 'hidden' },
  thumb: { borderWidth: 2, borderRadius: radius.control + 2 },
});
