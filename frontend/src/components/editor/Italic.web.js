/** A browser slants the upright face itself, which saves downloading two more. */
export default function Italic({ children }) {
  return <em>{children}</em>;
}
