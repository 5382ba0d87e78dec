import { profileInput } from '@chalkbridge/rules/profiles';
import { useSaveProfileMutation } from '../api/profiles';
import useForm from './useForm';

// Only a student sees that field, so only a student could correct it.
const toInput = ({ studyProgramme, ...values }) =>
  values.accountType === 'student' ? { ...values, studyProgramme } : values;

export default function useProfileForm({ onSaved, ...options }) {
  const [saveProfile] = useSaveProfileMutation();
  return useForm({
    schema: profileInput,
    toInput,
    onSubmit: (profile) => saveProfile(profile).unwrap().then(onSaved),
    ...options,
  });
}
