/** An `onQueryStarted` that makes the cache change of `toUpdate(input)` at once, and takes it back on failure. */
export const showingGuess =
  (toUpdate) =>
  (input, { dispatch, queryFulfilled }) => {
    queryFulfilled.catch(dispatch(toUpdate(input)).undo);
  };

/** Like it, but waits for `toUpdate(input, answer)`, so that a button changes as it stops spinning. */
export const showingAnswer =
  (toUpdate) =>
  (input, { dispatch, queryFulfilled }) => {
    const show = ({ data }) => dispatch(toUpdate(input, data));
    queryFulfilled.then(show, () => {});
  };
