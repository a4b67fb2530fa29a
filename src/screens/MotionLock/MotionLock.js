export function MotionLock({ children }) {
  return children;
}
