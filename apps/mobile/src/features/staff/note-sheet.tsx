import { noteRequest } from '@tackle/core';
import { useDraftForm } from '@/data/drafts';
import { Button } from '@/ui/button';
import { FormError, TextField } from '@/ui/form/fields';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface NoteSheetProps {
  draftKey: string;
  title: string;
  consequence: string;
  noteLabel: string;
  confirmLabel: string;
  onConfirm(note: string): Promise<unknown>;
  onClose(): void;
}

/** Confirms a correction, for which staff have to give their reason. */
export function NoteSheet({
  draftKey,
  title,
  consequence,
  noteLabel,
  confirmLabel,
  onConfirm,
  onClose,
}: NoteSheetProps) {
  const form = useDraftForm(draftKey, { schema: noteRequest, initial: { note: '' } });
  const confirm = form.submit(async ({ note }) => {
    await onConfirm(note);
    form.dropDraft();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{consequence}</Text>
      <TextField form={form} name="note" label={noteLabel} onSubmitEditing={confirm} autoFocus />
      <FormError form={form} />
      <Button kind="danger" label={confirmLabel} onPress={confirm} busy={form.formState.isSubmitting} />
    </Sheet>
  );
}
