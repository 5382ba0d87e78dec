/** A phone keeps the focus of each screen by itself. */
export default function useKeyboardPlace() {}
