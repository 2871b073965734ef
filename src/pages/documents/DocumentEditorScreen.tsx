import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutosave } from './useAutosave';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { LoadingScreen } from '../../components/LoadingScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { documentRules, LIMITS } from '../../domain/formRules';
import type { TextDocument } from '../../domain/records';
import { useForm } from '../../hooks/useForm';
import { useKept } from '../../hooks/useKept';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';

function Editor({ id, stored }: { id: string; stored: TextDocument | null }): ReactElement {
  const opened = { title: stored?.title ?? '', body: stored?.body ?? '' };
  const [typed, setTyped] = useKept('typed', opened);
  const [deleting, setDeleting] = useKept('deleting', false);
  const form = useForm(documentRules, typed, setTyped);
  const autosave = useAutosave(id, stored, typed);
  const guard = useLeaveGuard(autosave.unsaved, autosave.saveNow);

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
