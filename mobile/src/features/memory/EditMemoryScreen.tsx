import { createSave, MAX_MEMORY_LENGTH, memoryItemSchema, type MemoryItem } from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, Card, playHaptic, Screen, Skeleton, TextField, useDiscardGuard } from '@/design';
import { writeWithUndo } from '@/features/undo/undo';

import { useMemoryItems } from './queries';

function findError(text: string): string | undefined {
  if (text === '') return 'Write something for Nora to remember.';
  if (text.length > MAX_MEMORY_LENGTH)
    return `Keep it to ${MAX_MEMORY_LENGTH} characters. This has ${text.length}.`;
  return memoryItemSchema.shape.text.safeParse(text).success
    ? undefined
    : 'This has a character that can’t be saved.';
}

function MemoryForm({ item }: { item: MemoryItem | undefined }): ReactNode {
  const store = useStore();
  const [newId] = useState(randomUUID);
  const [typedText, setTypedText] = useState(item?.text ?? '');
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const text = typedText.trim();
  const { discardSheet, closeScreen } = useDiscardGuard(text !== (item?.text ?? ''));
  const error = findError(text);

  async function saveMemory(): Promise<void> {
    setHasTriedToSave(true);
    if (error) return playHaptic('refused');
    const nowMs = Date.now();
    const baseItem = item ?? { id: newId, source: 'user' as const, createdAtMs: nowMs };
    await writeWithUndo(
      store,
      [createSave('memoryItem', { ...baseItem, text, updatedAtMs: nowMs })],
      'Nora will remember that',
    );
    closeScreen();
  }

  return (
    <Screen
      title={item ? 'Edit memory' : 'New memory'}
      footer={<Button label="Save" onPress={saveMemory} />}
    >
      <Card>
        <TextField
          label="What should Nora remember?"
          placeholder="I’m vegetarian, and I work night shifts"
          hint={`${text.length} of ${MAX_MEMORY_LENGTH} characters`}
          error={hasTriedToSave || text !== '' ? error : undefined}
          value={typedText}
          onChangeText={setTypedText}
          multiline
          autoFocus
        />
      </Card>
      {discardSheet}
    </Screen>
  );
}

/** Edits the item `id`, or adds one when there is none, as when it was deleted on another phone. */
export function EditMemoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const items = useMemoryItems();
  if (!items) {
    return (
      <Screen>
        <Skeleton height={180} />
      </Screen>
    );
  }
  return <MemoryForm item={items.find((item) => item.id === id)} />;
}
