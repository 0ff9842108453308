import type { ComponentType, ReactNode } from 'react';

// The bottom sheet's own mock leaves out its footer.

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
