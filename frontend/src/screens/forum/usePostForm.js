import { voiceKeyOf } from '../../components/forms/VoiceField';
import useForm from '../../hooks/useForm';

// A clip still being recorded must pass the schema, so that the member is told of that and not of an empty post.
const KEY_TO_COME = '1';

/** A form for a thread or a reply, whose field `voice` holds a clip and is sent as its key. */
export default function usePostForm({ post, defaults, onSubmit, ...options }) {
  const form = useForm({
    ...options,
    defaults: { ...defaults, bodyHtml: post.bodyHtml ?? '', voice: post.voice ?? null },
    toInput: ({ voice, ...fields }) => ({
      ...fields,
      voiceKey: voice && (voice.fileKey ?? KEY_TO_COME),
    }),
    onSubmit: (fields) => onSubmit({ ...fields, voiceKey: voiceKeyOf(form.getValues('voice')) }),
  });
  return form;
}
