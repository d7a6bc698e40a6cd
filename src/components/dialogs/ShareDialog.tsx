export function ShareDialog(_props: { ids: readonly string[]; onClose(): void }): null {
  return null;
}
