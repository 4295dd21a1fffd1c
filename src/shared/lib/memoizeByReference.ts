/** Keeps each result of `calculate` until its argument is garbage collected. */
export function memoizeByReference<Argument extends object, Result>(
  calculate: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return argument => {
    const result = results.get(argument) ?? calculate(argument);
    results.set(argument, result);
    return result;
  };
}
