import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import useFilePicker from '../../hooks/useFilePicker';
import useUpload from '../../hooks/useUpload';
import useWriteBlock from '../../hooks/useWriteBlock';

/** A file is uploaded as soon as it is chosen, so that a draft or the outbox need only hold its key. */
export default function useAttaching(onAttached) {
  const { toast } = useFeedback();
  const block = useWriteBlock();
  const picker = useFilePicker('attachment');
  const upload = useUpload('attachment');
  const [failure, setFailure] = useState();

  async function attach(file) {
    setFailure(undefined);
    try {
      if (file) onAttached(await upload.send(file));
    } catch (refusal) {
      if (refusal.code !== 'upload_cancelled') setFailure({ ...refusal, file });
    }
  }

  const choose = async (source) => (block ? toast(block) : attach(await picker.pick(source)));

  return { choose, upload, problem: failure ?? picker.problem };
}
