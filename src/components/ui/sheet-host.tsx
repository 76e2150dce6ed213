import {
  createContext,
  type Dispatch,
  Fragment,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { View } from 'react-native';

type Sheets = Record<string, ReactNode>;

const HostContext = createContext<Dispatch<SetStateAction<Sheets>>>(() => undefined);

/**
 * Draws sheets over its children. They are not native modals, which would stand above the app lock
 * and the app switcher's blur, and which keep iOS from opening a picker while they close.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<Sheets>({});
  const open = Object.entries(sheets);
  return (
    <HostContext value={setSheets}>
      <View className="flex-1" collapsable={false} aria-hidden={open.length > 0}>
        {children}
      </View>
      {open.map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </HostContext>
  );
}

/** Its children see the host's contexts, not those of the screen that renders them. */
export function InSheetHost({ children }: { children: ReactNode }): null {
  const setSheets = use(HostContext);
  const id = useId();
  useLayoutEffect(() => {
    setSheets((sheets) => ({ ...sheets, [id]: children }));
  }, [children, id, setSheets]);
  useLayoutEffect(() => () => setSheets(({ [id]: _closed, ...others }) => others), [id, setSheets]);
  return null;
}
