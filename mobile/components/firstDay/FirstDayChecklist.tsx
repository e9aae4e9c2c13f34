export function FirstDayChecklist(): null {
  return null;
}
