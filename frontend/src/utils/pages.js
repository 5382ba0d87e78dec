/** Every item of a paged answer, in order. There are none until the answer has come. */
export const itemsOf = (answer) => answer?.pages.flatMap((page) => page.items) ?? [];
