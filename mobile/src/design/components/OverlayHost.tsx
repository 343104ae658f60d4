import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { Column } from './Layout';
import { ToastView } from './ToastView';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the screen from screen readers while `isOpen` is true. */
export function useModalAccessibility(isOpen: boolean): void {
  const setOpenSheetCount = use(SheetCountContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

/** Draws sheets above `children`, and the toast above both. Sheets see the contexts that enclose this host. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        {/* Without collapsable, each change of aria-hidden would reparent the native navigator. */}
        <Column isFlexible collapsable={false} aria-hidden={openSheetCount > 0}>
          {children}
        </Column>
      </PortalProvider>
      <ToastView />
    </SheetCountContext>
  );
}
