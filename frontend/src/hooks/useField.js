import { useController } from 'react-hook-form';
import { describeError } from '../utils/describeError';

/** One field of a `useForm`: `value`, `onChange`, `onBlur`, `ref`, and its `error` as a sentence. */
export default function useField(form, name) {
  const {
    field,
    fieldState: { error },
  } = useController({ control: form.control, name });
  return { ...field, error: error && describeError({ code: error.type, limit: error.limit }) };
}
