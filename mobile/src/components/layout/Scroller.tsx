import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, Platform, ScrollView, TextInput } from 'react-native';
import type { ScrollViewProps, View } from 'react-native';

/** How much of what stands above a field stays in view when it is scrolled to. */
export const HEADROOM = 72;

type Props = ScrollViewProps & { ref?: RefObject<ScrollView | null> };

/** A scroll view for content with fields. It keeps the focused one above the keyboard. */
export function Scroller({ ref, ...props }: Props) {
  const own = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const scroller = ref ?? own;

  // Android and browsers do this by themselves.
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const shown = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top) => scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM) }),
        // The field lies in another screen or sheet.
        () => undefined,
      ),
    );
    return () => shown.remove();
  }, [scroller]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scroller}
      innerViewRef={content}
    />
  );
}
