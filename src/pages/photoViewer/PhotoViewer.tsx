import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoPager } from './PhotoPager';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { StepButtons } from '../../components/buttons/StepButtons';
import { Screen } from '../../components/frames/Screen';
import { Notice } from '../../components/notices/Notice';
import { ReadFailure } from '../../components/notices/ReadFailure';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { formatPhotoTime } from '../../domain/photoRules';
import type { Photo } from '../../domain/records';
import { groupDigits } from '../../domain/text';
import { useGoBack } from '../../hooks/useGoBack';
import type { QueryStatus } from '../../hooks/useLiveQuery';
import { usePhotoSharing } from '../../hooks/usePhotoSharing';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';

interface Props {
  /** Undefined while loading. */
  photos: Photo[] | undefined;
  /** How many there are, if not all have been read. */
  total?: number;
  query: QueryStatus;
  wantedIndex: number;
  onShow: (index: number) => void;
  renderCaption?: (photo: Photo) => ReactNode;
}

export function PhotoViewer({
  photos,
  total,
  query,
  wantedIndex,
  onShow,
  renderCaption,
}: Props): ReactElement {
  const service = useServices().photos;
  const navigation = useNavigation();
  const inFront = useIsFocused();
  const goBack = useGoBack();
  const count = photos?.length ?? 0;
  const index = Math.max(0, Math.min(wantedIndex, count - 1));
  const photo = photos?.[index];
  const sharing = usePhotoSharing(photo?.id);
  const [deleting, setDeleting] = useRetainedState<string | null>('deleting', null);

  // The pager keeps its own position and zoom. A step by button or a delete starts a new one.
  const [pager, setPager] = useState({ key: 0, count });
  if (count !== pager.count) setPager({ key: pager.key + Number(count < pager.count), count });

  const noneLeft = photos?.length === 0;
  useEffect(() => {
    if (noneLeft && inFront) navigation.goBack();
  }, [noneLeft, inFront, navigation]);

  const header = (
    <View style={layout.row}>
      <IconButton label="Close" icon="close" ground="onDarkWash" ink="onDark" onPress={goBack} />
      {photo && (
        <View style={layout.fill} aria-live="polite">
          <AppText variant="strong" color="onDark" inControl>
            {`${groupDigits(index + 1)} / ${groupDigits(total ?? count)}`}
          </AppText>
          <AppText variant="caption" color="onDarkSoft" inControl>
            {formatPhotoTime(photo)}
          </AppText>
        </View>
      )}
      {photo && (
        <View style={layout.tightRow}>
          <StepButtons
            unit="photo"
            ground="clear"
            ink="onDark"
            step={(by) => (photos?.[index + by] ? index + by : null)}
            onStep={(shown) => {
              onShow(shown);
              setPager({ key: pager.key + 1, count });
            }}
          />
        </View>
      )}
    </View>
  );

  const footer = (
    <>
      <ReadFailure of={[query]} />
      <Notice says={sharing.failure} />
      {photo && renderCaption?.(photo)}
      {photo && (
        <View style={layout.row}>
          <IconButton
            label="Delete photo"
            icon="trash"
            ground="onDarkWash"
            ink="onDark"
            onPress={() => setDeleting(photo.id)}
          />
          <Button
            label="Share"
            icon="export"
            tone="onPage"
            grow={1}
            busy={sharing.busy}
            onPress={() => sharing.share([photo])}
          />
        </View>
      )}
    </>
  );

  const deletion = deleting && (
    <ConfirmSheet
      title="Delete this photo?"
      message="A photo taken in Bandal has no copy in your album. This cannot be undone."
      confirmLabel="Delete"
      onConfirm={() => service.remove(deleting)}
      onClose={() => setDeleting(null)}
    />
  );

  return (
    <Screen dark scrolls={false} header={header} footer={footer} sheet={deletion}>
      {inFront && <StatusBar style="light" />}
      {photos && photo && (
        <PhotoPager key={pager.key} photos={photos} startAt={index} onShow={onShow} />
      )}
    </Screen>
  );
}
