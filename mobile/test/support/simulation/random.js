export function randomFrom(seed) {
  let state = Math.imul(seed, 0x9e3779b1)
  let serial = 0
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32
  return {
    chance: (odds) => next() < odds,
    pick: (list) => list[Math.floor(next() * list.length)],
    // No value is typed twice in a schedule, so one that is lost or put back always shows.
    number: () => ++serial,
    text: () => `s${seed}n${++serial}`,
  }
}
