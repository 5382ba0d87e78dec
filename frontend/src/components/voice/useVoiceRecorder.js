import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import useLeavingQuestion from '../../hooks/useLeavingQuestion';
import useMember from '../../hooks/useMember';
import useUpload from '../../hooks/useUpload';
import useWriteBlock from '../../hooks/useWriteBlock';
import { draftOfTake, dropTake, keepTake, reopenTake } from './takes';
import useMicrophone from './useMicrophone';

/**
 * The state behind a VoiceRecorder. A `take` goes into the draft through `onChange`, and comes back
 * as `held` when the draft is next opened. It is uploaded as soon as there is a connection, and
 * then replaced there by a clip, which has a `fileKey`.
 */
export default function useVoiceRecorder(held, onChange) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const member = useMember();
  const block = useWriteBlock();
  const { record, stop, meter } = useMicrophone();
  const upload = useUpload('voice');
  const [{ isRecording, take, problem }, setState] = useState({});
  const isBusy = Boolean(isRecording || take || held?.copy);

  const reopen = useEffectEvent(async () => {
    if (!held?.copy) return;
    try {
      setState({ take: await reopenTake(held) });
    } catch {
      onChange(null);
      setState({ problem: { code: 'recording_gone' } });
    }
  });
  useEffect(() => void reopen(), []);

  // An effect, so that a recording which the member left the screen to discard stays out.
  const putInDraft = useEffectEvent(() => onChange(draftOfTake(take)));
  useEffect(() => {
    if (take?.copy) putInDraft();
  }, [take]);

  async function start() {
    setState({ isRecording: true });
    try {
      const recorded = await record();
      setState({ take: recorded && (await keepTake(member.id, recorded)) });
    } catch (refusal) {
      setState({ problem: refusal });
    }
  }

  async function save() {
    setState({ take });
    try {
      onChange(await upload.send(take, { durationMs: take.durationMs }));
      setState({});
      dropTake(take);
    } catch (refusal) {
      setState((now) => (now.take === take ? { take, problem: refusal } : now));
    }
  }

  const saveTake = useEffectEvent(save);
  useEffect(() => {
    if (take && !block) saveTake();
  }, [take, block]);

  const agreesToDiscard = () =>
    confirm({
      title: t('voice.discardQuestion'),
      message: t('voice.discardWarning'),
      confirmLabel: t('voice.confirmDiscard'),
      destructive: true,
    });

  async function discard() {
    if (!(await agreesToDiscard())) return;
    upload.cancel();
    setState({});
    onChange(null);
    dropTake(take);
  }

  useLeavingQuestion(Boolean(isRecording || (take && !take.copy)), agreesToDiscard);

  const actions = { start, stop, save, discard, reset: () => setState({}) };
  return { ...actions, isBusy, isRecording, meter, take, upload, block, problem };
}
