import type { ComponentType, ReactNode } from 'react';

// The bottom sheet's own mock leaves out its footer and its layout.

export default function BottomSheet(props: {
  children: ReactNode;
  footerComponent?: ComponentType;
}) {
  return (
    <>
      {props.children}
      {props.footerComponent && <props.footerComponent />}
    </>
  );
}

export function BottomSheetFooter({ children }: { children: ReactNode }) {
  return children;
}

const layout = { footerHeight: 0, containerOffset: { bottom: 0 } };

export function useBottomSheetInternal() {
  return { animatedLayoutState: { get: () => layout } };
}
