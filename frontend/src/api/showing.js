import { createAction } from '@reduxjs/toolkit';

// Screens hear of a change to the cache only at the next frame, unless an action of ours follows it.
const guessMade = createAction('guess/made');

/** Makes these cache changes show at once, and gives a function that takes them back. */
export const showGuesses = (updates) => (dispatch) => {
  const patches = updates.map((update) => dispatch(update));
  dispatch(guessMade());
  return () => patches.forEach(({ undo }) => undo());
};

/** An `onQueryStarted` that makes the cache change of `toUpdate(input)` at once, and takes it back on failure. */
export const showingGuess =
  (toUpdate) =>
  (input, { dispatch, queryFulfilled }) => {
    queryFulfilled.catch(dispatch(showGuesses([toUpdate(input)])));
  };

/** Like it, but waits for `toUpdate(input, answer)`, so that a button changes as it stops spinning. */
export const showingAnswer =
  (toUpdate) =>
  (input, { dispatch, queryFulfilled }) => {
    const show = ({ data }) => dispatch(toUpdate(input, data));
    queryFulfilled.then(show, () => {});
  };
