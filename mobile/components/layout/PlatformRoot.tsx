import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, TextInput, type LayoutChangeEvent, type ScrollViewProps, type View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';
import { space } from '@/constants/theme';

export function PlatformRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

interface AboveKeyboardProps {
  /** The height of an empty strip at the bottom, which the keyboard may cover. */
  spare: number;
  children: ReactNode;
}

/** Android draws edge to edge and does not resize its window, so both platforms pad. */
export function AboveKeyboard({ spare, children }: AboveKeyboardProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-spare} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Keeps the focused field in view while the keyboard takes its room, which iOS leaves to the app. */
export function FieldScroller(props: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const offset = useRef(0);

  function revealField({ nativeEvent }: LayoutChangeEvent): void {
    const room = nativeEvent.layout.height;
    // A field that is not in this content cannot be measured against it, and gets no answer.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      // A field that is taller than the room keeps its top in view.
      const y = Math.min(top, top + height + space.xxl - room);
      if (y > offset.current) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content}
      onLayout={revealField}
      onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
    />
  );
}
