import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import ConfirmDialog from '../components/modals/ConfirmDialog';
import Toast from '../components/ui/Toast';
import { selectUser } from '../store/session';

const TOAST_MS = 4500;
const FeedbackContext = createContext();

export function FeedbackProvider({ children }) {
  const [question, setQuestion] = useState();
  const [toast, setToast] = useState();
  const userId = useSelector((state) => selectUser(state)?.id);

  const feedback = useMemo(
    () => ({
      /** Asks `{ title, message, confirmLabel, destructive? }`, and resolves to the answer. */
      confirm: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
      withdrawQuestion: () => setQuestion(),
      toast: (message) => setToast({ message }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(setToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // A question can name people and things, so it ends with the sign-in under which it was asked.
  useEffect(() => () => setQuestion(), [userId]);

  // One that goes away unanswered counts as refused, or its asker would wait for ever.
  useEffect(() => () => question?.resolve(false), [question]);

  function answer(confirmed) {
    question.resolve(confirmed);
    setQuestion();
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {question && <ConfirmDialog {...question} onAnswer={answer} />}
      {toast && <Toast message={toast.message} />}
    </FeedbackContext>
  );
}

export const useFeedback = () => useContext(FeedbackContext);
