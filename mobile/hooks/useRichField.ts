import type { RichText } from '@estate/contract';
import { useMemo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useField, type FormControl } from './useField';
import { useMentionEditor, type MentionEditor } from './useMentionEditor';

/** A mention editor over a form's `text` and `mentions`. */
export function useRichField<Values extends RichText>(
  form: FormControl<Values>,
  threadIds?: readonly string[],
): { editor: MentionEditor; error: string | undefined } {
  const control = form as unknown as Control<RichText>;
  const text = useField(control, 'text');
  const mentions = useController({ control, name: 'mentions' });
  const value = useMemo(
    () => ({ text: text.field.value, mentions: mentions.field.value }),
    [text.field.value, mentions.field.value],
  );

  function change(next: RichText): void {
    mentions.field.onChange(next.mentions);
    text.field.onChange(next.text);
  }

  return { editor: useMentionEditor(value, change, threadIds), error: text.error };
}
