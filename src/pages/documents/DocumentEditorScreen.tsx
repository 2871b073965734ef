import { useCallback, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAutosave } from './useAutosave';
import { Chip } from '../../components/buttons/Chip';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/cards/Card';
import { Field } from '../../components/fields/Field';
import { LoadingScreen } from '../../components/frames/LoadingScreen';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { Notice } from '../../components/notices/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { documentRules, LIMITS } from '../../domain/formRules';
import type { TextDocument } from '../../domain/records';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';

function Editor({ id, stored }: { id: string; stored: TextDocument | null }): ReactElement {
  const opened = { title: stored?.title ?? '', body: stored?.body ?? '' };
  const [typed, setTyped] = useRetainedState('typed', opened);
  const [deleting, setDeleting] = useRetainedState('deleting', false);
  const form = useForm(documentRules, typed, setTyped);
  const autosave = useAutosave(id, stored, typed);
  const guard = useLeaveGuard(autosave.unsaved, autosave.saveNow);
  // The body fills the screen and takes the return key, so an iPhone has no other way to close it.
  const keyboardIsOpen = useKeyboardState((keyboard) => keyboard.isVisible);

  const deletion = deleting && (
    <ConfirmSheet
      title="Delete this document?"
      message="This cannot be undone."
      confirmLabel="Delete"
      onConfirm={() => autosave.remove().then(guard.leave)}
      onClose={() => setDeleting(false)}
    />
  );

  return (
    <Screen
      scrolls={false}
      sheet={guard.sheet ?? deletion}
      header={
        <ScreenHeader
          title="Document"
          caption={autosave.failure || !form.valid ? 'Not saved' : 'Saves as you type'}
        >
          {keyboardIsOpen && <Chip label="Done" onPress={() => Keyboard.dismiss()} />}
          <IconButton label="Delete" icon="trash" ink="loss" onPress={() => setDeleting(true)} />
        </ScreenHeader>
      }
    >
      <View style={[layout.column, styles.page]}>
        <Card style={layout.fill}>
          <Notice says={autosave.failure} icon="info" />
          <Field
            label="Title"
            placeholder="Untitled"
            autoFocus={stored === null}
            limit={LIMITS.documentTitle}
            {...form.field('title')}
            {...form.next('body')}
          />
          <Field label="Body" multiline fill limit={LIMITS.documentBody} {...form.field('body')} />
        </Card>
      </View>
    </Screen>
  );
}

export function DocumentEditorScreen({ route }: ScreenProps<'DocumentEditor'>): ReactElement {
  const id = route.params.documentId;
  const { documents } = useServices();
  const query = useLiveQuery(useCallback(() => documents.open(id), [documents, id]));
  if (query.data === undefined) return <LoadingScreen title="Document" query={query} />;
  return <Editor id={id} stored={query.data} />;
}

const styles = StyleSheet.create({ page: { flex: 1, paddingBottom: sizes.gap } });
