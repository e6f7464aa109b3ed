/** Adds the value to the list, or takes it out. */
export const toggled = <Value>(list: readonly Value[] = [], value: Value): Value[] =>
  list.includes(value) ? list.filter((one) => one !== value) : [...list, value]
