/** Caches `compute` by the identity of its first argument, for as long as that object lives. */
export function memoizeByReference(compute) {
  const resultsByInput = new WeakMap();
  return (input, ...otherArguments) => {
    if (!resultsByInput.has(input)) {
      resultsByInput.set(input, compute(input, ...otherArguments));
    }
    return resultsByInput.get(input);
  };
}
