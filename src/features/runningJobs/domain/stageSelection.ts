/** Ticking a stage also ticks those before it, since a house is built in order. Unticking affects only it. */
export function toggleStage(
  orderedIds: readonly string[],
  checkedIds: readonly string[],
  stageId: string,
): string[] {
  if (checkedIds.includes(stageId)) {
    return checkedIds.filter(id => id !== stageId);
  }
  const stageIndex = orderedIds.indexOf(stageId);
  return orderedIds.filter((id, index) => index <= stageIndex || checkedIds.includes(id));
}
