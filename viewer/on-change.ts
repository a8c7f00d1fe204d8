/**
 * Passes on the first value, and after it only those that differ from the one before. Most of the
 * page stays the same from tick to tick, and a screen reader may announce any write to it.
 */
export function onChange<Value>(show: (value: Value) => void): (value: Value) => void {
  let shown: { value: Value } | undefined;
  return (value) => {
    if (shown && shown.value === value) return;
    shown = { value };
    show(value);
  };
}
