/** A keyboard's Back is Escape. */
export function onBackKey(listener: () => void) {
  const onKey = ({key}: KeyboardEvent) => key === 'Escape' && listener();
  window.addEventListener('keyup', onKey);
  return () => window.removeEventListener('keyup', onKey);
}
