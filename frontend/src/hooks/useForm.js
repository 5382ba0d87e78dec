import { check } from '@chalkbridge/rules/problems';
import { useEffect, useRef, useState } from 'react';
import { useForm as useHookForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { draftChanged, draftDropped } from '../store/drafts';

const asFieldError = ({ code, limit }) => ({ type: code, limit });

/**
 * A form checked by the schema that the server uses. `onSubmit` gets the checked values; if it
 * throws a refusal, that shows beside its field or above the button, and the typing stays.
 * With a `draft` key the values outlive the screen and the app, until they are submitted.
 * `toInput` turns the fields' values into the schema's input where the two differ.
 * `loadSchema` replaces `schema` where the screen must show before zod has been downloaded.
 */
export default function useForm({
  schema,
  loadSchema,
  defaults,
  onSubmit,
  draft,
  toInput = (values) => values,
}) {
  const store = useStore();
  const form = useHookForm({
    defaultValues: { ...defaults, ...store.getState().drafts[draft] },
    async resolver(values) {
      const rules = schema ?? (await loadSchema().catch(console.error));
      // The server makes the same check, so a failed download need not stop the member.
      if (!rules) return { values: toInput(values), errors: {} };
      const { value = {}, fields = {} } = check(rules, toInput(values));
      const errors = Object.entries(fields).map(([name, problem]) => [name, asFieldError(problem)]);
      return { values: value, errors: Object.fromEntries(errors) };
    },
  });

  const { subscribe } = form;
  const [untouched] = useState(() => JSON.stringify(defaults));
  useEffect(() => {
    if (!draft) return undefined;
    function keep({ values }) {
      // A copy, because the store freezes what it is given and the form changes its values in place.
      const copy = JSON.stringify(values);
      store.dispatch(
        copy === untouched
          ? draftDropped(draft)
          : draftChanged({ key: draft, values: JSON.parse(copy) }),
      );
    }
    return subscribe({
      formState: { values: true },
      callback: (change) => change.name && keep(change),
    });
  }, [draft, store, subscribe, untouched]);

  const isSchemaDue = Boolean(loadSchema) && form.formState.isDirty;
  useEffect(() => {
    if (isSchemaDue) loadSchema().catch(() => {});
  }, [isSchemaDue, loadSchema]);

  const send = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
      if (draft) store.dispatch(draftDropped(draft));
    } catch (refusal) {
      if (!refusal.code) console.error(refusal);
      const placed = Object.entries(refusal.fields ?? {}).filter(([name]) => name in defaults);
      for (const [name, problem] of placed)
        form.setError(name, asFieldError(problem), { shouldFocus: true });
      if (placed.length === 0) form.setError('root.refusal', asFieldError(refusal));
    }
  });

  // The button is disabled while sending, but the keyboard's Enter is not.
  const sending = useRef();
  const submit = () => (sending.current ??= send().finally(() => (sending.current = undefined)));

  return { ...form, submit };
}
