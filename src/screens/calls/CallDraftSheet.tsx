// SCAFFOLD
export function CallDraftSheet(): null {
  return null;
}
