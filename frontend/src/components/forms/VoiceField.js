import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useField from '../../hooks/useField';
import Button from '../ui/Button';
import useVoiceRecorder from '../voice/useVoiceRecorder';
import VoiceRecorder from '../voice/VoiceRecorder';
import Field from './Field';

// It lasts only as long as the recorder does, so a draft stores no clip in its place.
const UNFINISHED = { isUnfinished: true, toJSON: () => null };

/** The key to submit. It refuses while a recording is under way, which would be left behind. */
export function voiceKeyOf(clip) {
  if (clip && !clip.fileKey) throw { code: 'recording_unfinished' };
  return clip?.fileKey ?? null;
}

/** Holds an uploaded clip, or null. */
export default function VoiceField({ form, name }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(form, name);
  const recorder = useVoiceRecorder(value, onChange);
  const clip = value?.fileKey ? value : undefined;

  const mark = useEffectEvent((isBusy) => {
    const held = form.getValues(name);
    if (isBusy && !held) onChange(UNFINISHED);
    if (!isBusy && held?.isUnfinished) onChange(null);
  });
  useEffect(() => mark(recorder.isBusy), [recorder.isBusy]);

  return (
    <Field error={error}>
      {!clip && !recorder.isBusy && (
        <Button
          variant="tinted"
          size="small"
          icon="mic-outline"
          title={t('voice.record')}
          onPress={recorder.start}
          style={styles.start}
        />
      )}
      <VoiceRecorder recorder={recorder} clip={clip} />
    </Field>
  );
}

const styles = StyleSheet.create({ start: { alignSelf: 'flex-start' } });
