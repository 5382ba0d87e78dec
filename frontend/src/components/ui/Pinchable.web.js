/** A browser answers a pinch by itself. */
export default function Pinchable({ children }) {
  return children;
}
