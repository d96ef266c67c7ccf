import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { TextField } from '@/components/base/TextField';
import { MAX_NOTE_LENGTH } from '@/domain/journal/journalEntry';
import { SPACING } from '@/theme/metrics';

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
}

export function NoteField({ note, onChange }: NoteFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextField
        label="Note (optional)"
        placeholder="Sleep, weather, anything new"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={onChange}
      />
      <AppText
        variant="caption"
        color={note.length >= MAX_NOTE_LENGTH ? 'caution' : 'textSecondary'}
        align="right"
      >
        {note.length} / {MAX_NOTE_LENGTH}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, marginTop: SPACING.xs },
});
