import type { BackButton } from '../../src/ports/BackButton';

/** The Escape key acts as the system Back button. */
export function createEscapeKeyBackButton(): BackButton {
  const handlers = new Set<() => boolean>();

  window.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') {
      [...handlers].reverse().some((handler) => handler());
    }
  });

  return {
    addHandler(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
