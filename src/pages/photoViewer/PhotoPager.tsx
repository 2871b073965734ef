import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { StoredPhoto } from '../../components/photos/StoredPhoto';
import type { PixelSize } from '../../domain/photoRules';
import type { Photo } from '../../domain/records';
import { layout } from '../../theme/layout';

interface Props {
  photos: Photo[];
  startAt: number;
  onShow: (index: number) => void;
}

const missing = (
  <View style={[layout.centred, layout.stack]}>
    <Icon name="missingPhoto" color="onDarkSoft" size={48} />
    <AppText color="onDarkSoft">This photo’s file is missing.</AppText>
  </View>
);

interface PagesProps extends Props {
  frame: PixelSize;
  onZoomed: (zoomed: boolean) => void;
}

// The library drops the zoom each time that it is drawn again.
const Pages = memo(function Pages({ photos, startAt, frame, onShow, onZoomed }: PagesProps) {
  return (
    <Gallery
      data={photos}
      keyExtractor={(photo) => photo.id}
      initialIndex={startAt}
      onIndexChange={onShow}
      onZoomBegin={() => onZoomed(true)}
      onZoomEnd={() => onZoomed(false)}
      windowSize={3}
      tapOnEdgeToItem={false}
      renderItem={({ file, width, height }) => (
        <StoredPhoto
          file={file}
          size={fitContainer(width / height, frame)}
          zoomable
          placeholder={missing}
        />
      )}
    />
  );
});

/** Swipe between photos; pinch or double-tap to zoom. Photos that arrive join once a zoom ends. */
export function PhotoPager({ photos, ...rest }: Props): ReactElement {
  const [asOpened] = useState(rest);
  const [frame, setFrame] = useState<PixelSize>();
  const [zoomed, setZoomed] = useState(false);
  const [shown, setShown] = useState(photos);
  if (!zoomed && shown !== photos) setShown(photos);
  return (
    <View
      testID="photo-pager"
      style={styles.frame}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      {frame && <Pages {...asOpened} photos={shown} frame={frame} onZoomed={setZoomed} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
