import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react"
import { ScrollView, type ScrollViewProps } from "react-native"

type ScrollerProps = ScrollViewProps & { ref?: Ref<ScrollView> }

/** For a browser. Tab stops on it while it holds no control, so that arrow keys can move it. */
export function Scroller({ ref, onContentSizeChange, ...rest }: ScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null)
  useImperativeHandle(ref, () => scroller.current!, [])

  function onResize(width: number, height: number): void {
    onContentSizeChange?.(width, height)
    const element = scroller.current?.getScrollableNode() as HTMLElement | undefined
    if (element?.querySelector("[tabindex='0'], input, textarea"))
      element.removeAttribute("tabindex")
    else element?.setAttribute("tabindex", "0")
  }
  return <ScrollView {...rest} ref={scroller} onContentSizeChange={onResize} />
}
