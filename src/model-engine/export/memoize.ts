/** Converts each input once, so that objects shared before a conversion are shared after it. */
export function memoize<Input, Output extends object>(
  convert: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new Map<Input, Output>();
  return (input) => {
    const output = outputs.get(input) ?? convert(input);
    outputs.set(input, output);
    return output;
  };
}
