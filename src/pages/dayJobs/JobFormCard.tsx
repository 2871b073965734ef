import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NameSuggestions } from './NameSuggestions';
import type { JobForm } from './useJobForm';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/buttons/Chip';
import { Card } from '../../components/cards/Card';
import { Field } from '../../components/fields/Field';
import { MoneyField } from '../../components/fields/MoneyField';
import { LIMITS } from '../../domain/formRules';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';

interface Props {
  form: JobForm;
  editable: boolean;
  isNew: boolean;
  unsaved: boolean;
  onNewJob: () => void;
  onDiscard: () => void;
  /** The photo strip. */
  children: ReactNode;
}

export function JobFormCard({
  form,
  editable,
  isNew,
  unsaved,
  onNewJob,
  onDiscard,
  children,
}: Props): ReactElement {
  const name = form.field('name');
  // Suggestions are for a name being typed, not for one that was loaded or just chosen.
  const [lastTyped, setLastTyped] = useState<string>();
  const typeName = (text: string): void => {
    setLastTyped(text);
    name.onChangeText(text);
  };

  return (
    <Card>
      <View style={styles.heading}>
        <View style={layout.spacer}>
          <AppText variant="section" role="heading">
            {isNew ? 'New job' : 'Edit job'}
          </AppText>
          {unsaved && (
            <AppText variant="chip" color="warning">
              Unsaved
            </AppText>
          )}
        </View>
        {unsaved && <Chip label="Discard" onPress={onDiscard} />}
        {!isNew && <Chip label="New job" text="+ New job" onPress={onNewJob} />}
      </View>
      <Field
        label="Job name"
        editable={editable}
        limit={LIMITS.jobName}
        {...name}
        {...form.next('details')}
        onChangeText={typeName}
      />
      {form.changed && name.value === lastTyped && (
        <NameSuggestions typed={name.value} onChoose={name.onChangeText} />
      )}
      <Field
        label="Details"
        editable={editable}
        placeholder="Site, scope, anything to remember"
        multiline
        limit={LIMITS.jobDetails}
        {...form.field('details')}
      />
      <MoneyField label="Income" editable={editable} {...form.field('income')} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    minHeight: sizes.touch,
    marginVertical: -7,
  },
});
