import { useState } from "react";

/** Returns a view's `width` and `height`, both 0 until `onLayout` has been called. */
export default function useLayoutSize() {
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const onLayout = (event) => setLayout(event.nativeEvent.layout);
  return { width: layout.width, height: layout.height, onLayout };
}
