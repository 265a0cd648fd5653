import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type StyleProp,
  TextInput,
  type View,
  type ViewStyle,
} from 'react-native';
import { space } from './theme.ts';

interface ScrollerProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling body of a screen or sheet. When the keyboard shortens it, the focused field stays in sight. */
export function Scroller({ contentStyle, children }: ScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const scrolled = useRef(0);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    // A field outside the content cannot be measured against it, and so moves nothing.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + space.xs - layout.height);
      if (y > scrolled.current) scroller.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      // Android and browsers do this by themselves.
      {...(Platform.OS === 'ios' && {
        innerViewRef: content,
        onLayout: revealField,
        onScroll({ nativeEvent }) {
          scrolled.current = nativeEvent.contentOffset.y;
        },
      })}
    >
      {children}
    </ScrollView>
  );
}
