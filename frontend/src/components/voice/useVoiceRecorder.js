import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import useLeavingQuestion from '../../hooks/useLeavingQuestion';
import useUpload from '../../hooks/useUpload';
import useWriteBlock from '../../hooks/useWriteBlock';
import useMicrophone from './useMicrophone';

/**
 * The state behind a VoiceRecorder. A `take` is uploaded as soon as there is a connection, and then
 * handed to `onChange` as a clip, so that a draft or the outbox need only hold its key.
 */
export default function useVoiceRecorder(onChange) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const block = useWriteBlock();
  const { record, stop, meter } = useMicrophone();
  const upload = useUpload('voice');
  const [{ isRecording, take, problem }, setState] = useState({});
  const isBusy = Boolean(isRecording || take);

  async function start() {
    setState({ isRecording: true });
    try {
      setState({ take: await record() });
    } catch (refusal) {
      setState({ problem: refusal });
    }
  }

  async function save() {
    setState({ take });
    try {
      onChange(await upload.send(take, { durationMs: take.durationMs }));
      setState({});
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
  }

  useLeavingQuestion(isBusy, agreesToDiscard);

  const actions = { start, stop, save, discard, reset: () => setState({}) };
  return { ...actions, isBusy, isRecording, meter, take, upload, block, problem };
}
