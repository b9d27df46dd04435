import type { Unsubscribe } from '../device';

export function onKey(listener: (key: string) => boolean): Unsubscribe {
  function handle(event: KeyboardEvent): void {
    const elsewhere = document.querySelector('[aria-modal="true"], input:focus, textarea:focus');
    // A letter held down would decide one order after another.
    const held = event.repeat && !event.key.startsWith('Arrow');
    if (elsewhere || held || event.ctrlKey || event.metaKey || event.altKey) return;
    if (listener(event.key.toLowerCase())) event.preventDefault();
  }
  document.addEventListener('keydown', handle);
  return () => document.removeEventListener('keydown', handle);
}
