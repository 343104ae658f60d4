import { MAX_NAME_LENGTH, nameSchema } from '@evenweek/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Column, IconButton, Row, showUnexpectedError, Text, TextBox } from '@/design';

export function AddItemField({ onAdd }: { onAdd: (name: string) => Promise<void> }): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const name = text.trim();

  async function submitItem(): Promise<void> {
    if (!name) return;
    if (!nameSchema.safeParse(name).success) {
      setError(`Use up to ${MAX_NAME_LENGTH} ordinary characters.`);
      return;
    }
    // Cleared first, so that the next item can be typed while this one is saved.
    setText('');
    setError(null);
    await onAdd(name).catch((cause: unknown) => {
      setText(name);
      showUnexpectedError(cause);
    });
  }

  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <TextBox
            accessibilityLabel="Add your own item"
            placeholder="Add an item"
            value={text}
            onChangeText={setText}
            isInvalid={error !== null}
            returnKeyType="done"
            submitBehavior="submit"
            onSubmitEditing={submitItem}
          />
        </Column>
        <IconButton
          icon={Plus}
          variant="primary"
          accessibilityLabel="Add item"
          isDisabled={!name}
          onPress={submitItem}
        />
      </Row>
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}
