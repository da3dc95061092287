/** Records the last string set. */
export const createFakeClipboard = () => {
  let text = null;
  let failing = false;

  return {
    copy: async (next) => {
      if (failing) {
        failing = false;
        throw new Error('This copy was told to fail');
      }
      text = next;
    },
    paste: () => text,
    failNextCopy: () => {
      failing = true;
    },
  };
};
