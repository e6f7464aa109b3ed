const handlers = []

/** Android's back button. The newest handler goes first; false says that none took the press. */
export const pressBackButton = () => handlers.findLast((handler) => handler()) !== undefined

export default {
  addEventListener(_, handler) {
    handlers.push(handler)
    return { remove: () => void handlers.splice(handlers.indexOf(handler), 1) }
  },
}
