import { FormFailure } from '@/components/form/FormFailure';
import { reasonOf } from '@/lib/api/failures';

type FailureNoteProps = { error: unknown };

export function FailureNote({ error }: FailureNoteProps) {
  return <FormFailure form={{ status: error && reasonOf(error) }} />;
}
