import { StatusBar } from 'expo-status-bar';
import { useEffect, useReducer, type ReactElement } from 'react';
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
import { formatInstant } from '../../domain/dates';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useJobPhotos } from '../../hooks/useJobPhotos';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';
import { layout } from '../../theme/layout';

const NOT_SHARED = { message: 'The photo could not be shared' };

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const service = useServices().photos;
  const query = useJobPhotos(route.params.jobId);
  const sharing = useAction();
  const goBack = useGoBack();
  const [deleting, setDeleting] = useRetainedState<string | null>('deleting', null);
  // The pager keeps its own position, so a step by button starts a new one.
  const [steps, countStep] = useReducer((count: number) => count + 1, 0);

  const photos = query.photos?.stored ?? [];
  const index = Math.max(0, Math.min(route.params.index, photos.length - 1));
  const photo = photos[index];
  const uri = photo?.uri;
  const show = (shown: number): void => navigation.setParams({ index: shown });

  const noneLeft = query.photos?.stored.length === 0;
  useEffect(() => {
    if (noneLeft) navigation.goBack();
  }, [noneLeft, navigation]);

  return (
    <Screen
      dark
      scrolls={false}
      header={
        <View style={layout.row}>
          <IconButton
            label="Close"
            icon="close"
            ground="onDarkWash"
            ink="onDark"
            onPress={goBack}
          />
          {photo && (
            <View style={layout.fill} aria-live="polite">
              <AppText
                variant="strong"
                color="onDark"
                inControl
              >{`${index + 1} / ${photos.length}`}</AppText>
              <AppText variant="caption" color="onDarkSoft" inControl>
                {formatInstant(photo.takenAt)}
              </AppText>
            </View>
          )}
          {photos.length > 1 && (
            <View style={layout.tightRow}>
              <StepButtons
                unit="photo"
                ground="clear"
                ink="onDark"
                step={(by) => (photos[index + by] ? index + by : null)}
                onStep={(shown) => {
                  show(shown);
                  countStep();
                }}
              />
            </View>
          )}
        </View>
      }
      footer={
        <>
          <ReadFailure of={[query]} />
          <Notice says={sharing.failure} />
          <View style={layout.wrap}>
            <Button
              label="Share"
              icon="export"
              grow={1}
              disabled={!uri}
              onPress={() => uri && sharing.run(() => service.share(uri), NOT_SHARED)}
            />
            <Button
              label="Delete photo"
              icon="trash"
              tone="destructive"
              grow={1}
              disabled={!photo}
              onPress={() => setDeleting(photo?.id ?? null)}
            />
          </View>
        </>
      }
      sheet={
        deleting && (
          <ConfirmSheet
            title="Delete this photo?"
            message="A photo taken in Bandal has no copy in your album. This cannot be undone."
            confirmLabel="Delete"
            onConfirm={() => service.remove(deleting)}
            onClose={() => setDeleting(null)}
          />
        )
      }
    >
      <StatusBar style="light" />
      {photo && (
        <PhotoPager
          key={`${photos.length}-${steps}`}
          photos={photos}
          startAt={index}
          onShow={show}
        />
      )}
    </Screen>
  );
}
