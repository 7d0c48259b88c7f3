/** A promise, `opened`, that the test settles by calling `open`. */
export const latch = () => {
  let open;
  const opened = new Promise(resolve => (open = resolve));
  return { open, opened };
};
