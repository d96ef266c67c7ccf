import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/base/Button';
import { Sheet } from '@/components/base/Sheet';
import { TextField } from '@/components/base/TextField';

interface RenameSheetProps {
  initialName: string;
  onRename: (name: string) => void;
  onClose: () => void;
}

/** Every way of closing the sheet keeps the typed name. A blank name changes nothing. */
export function RenameSheet({ initialName, onRename, onClose }: RenameSheetProps): ReactElement {
  const [text, setText] = useState(initialName);
  const inputRef = useRef<TextInput>(null);

  function finishEditing(): void {
    onRename(text.trim() || initialName);
    onClose();
  }

  return (
    <Sheet
      isVisible
      title="Edit ingredient"
      onClose={finishEditing}
      // On Android, autoFocus runs before the modal's window can open the keyboard.
      onShow={() => inputRef.current?.focus()}
      footer={<Button label="Done" onPress={finishEditing} />}
    >
      <TextField
        ref={inputRef}
        label="Name on the label"
        value={text}
        onChangeText={setText}
        onSubmitEditing={finishEditing}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}
