import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { TextField } from '@/components/base/TextField';
import { validateNote } from '@/domain/journal/entryDraft';
import { MAX_NOTE_LENGTH } from '@/domain/journal/journalEntry';
import { SPACING } from '@/theme/metrics';

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
}

export function NoteField({ note, onChange }: NoteFieldProps): ReactElement {
  const error = validateNote(note);
  return (
    <View style={styles.field}>
      <TextField
        label="Note (optional)"
        placeholder="Sleep, weather, anything new"
        multiline
        error={error}
        value={note}
        onChangeText={onChange}
      />
      <AppText variant="caption" color={error ? 'avoid' : 'textSecondary'} align="right">
        {note.length} / {MAX_NOTE_LENGTH}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, marginTop: SPACING.xs },
});
