// Phones keep the list's own cell.
export default undefined;
