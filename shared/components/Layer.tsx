import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useId, useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { createStore, useStore, type StoreApi } from 'zustand';
import { shieldLastTap } from '@/shared/hooks/doubleTap';
import { useFocusHandover } from '@/shared/hooks/useFocusHandover';
import { UncoveredContext } from '@/shared/hooks/useInFront';
import { Inert } from './Inert';

interface Pile {
  /** The open layers, lowest first. */
  ids: string[];
  covered: boolean;
}

const newPile = (covered: boolean): StoreApi<Pile> => createStore<Pile>(() => ({ ids: [], covered }));
const PileContext = createContext(newPile(false));

/** One level of the pile, or without an id the screens beneath it. Only the top level takes touches, keys and focus. */
function Level({ id, children }: { id?: string; children: ReactNode }): ReactNode {
  const pile = useContext(PileContext);
  const isOnTop = useCallback(() => !pile.getState().covered && pile.getState().ids.at(-1) === id, [pile, id]);
  return (
    <UncoveredContext value={isOnTop}>
      <Inert when={!useStore(pile, isOnTop)} style={StyleSheet.absoluteFill}>
        {children}
      </Inert>
    </UncoveredContext>
  );
}

/** Draws its content's sheets and dialogs over that content. The lock has a host of its own, so that none of them can rise above it. */
export function LayerHost({ covered = false, children }: { covered?: boolean; children: ReactNode }): ReactNode {
  const [pile] = useState(() => newPile(covered));
  useLayoutEffect(() => pile.setState({ covered }), [pile, covered]);
  useLayoutEffect(() => pile.subscribe(shieldLastTap), [pile]);
  return (
    <PileContext value={pile}>
      <Portal.Host>
        <Level>{children}</Level>
      </Portal.Host>
    </PileContext>
  );
}

function OpenLayer({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const pile = useContext(PileContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  useFocusHandover();
  useLayoutEffect(() => {
    pile.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => pile.setState(({ ids }) => ({ ids: ids.filter(other => other !== id) }));
  }, [pile, id]);

  // A portal's content is rendered at the host, where the screen's contexts are missing.
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Level id={id}>{children}</Level>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

/** Fills the window over everything else in its host, for as long as the screen that it belongs to is the one shown. */
export function Layer({ children }: { children: ReactNode }): ReactNode {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true) && <OpenLayer>{children}</OpenLayer>;
}
