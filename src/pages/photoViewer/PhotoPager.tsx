import { useState, type ReactElement } from 'react';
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

/** Swipe between photos; pinch or double-tap to zoom. */
export function PhotoPager({ photos, startAt, onShow }: Props): ReactElement {
  const [frame, setFrame] = useState<PixelSize>();
  return (
    <View
      testID="photo-pager"
      style={styles.frame}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      {frame && (
        <Gallery
          data={photos}
          keyExtractor={(photo) => photo.id}
          initialIndex={startAt}
          onIndexChange={onShow}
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
