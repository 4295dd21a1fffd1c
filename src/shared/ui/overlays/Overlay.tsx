import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';
import { Observable, useObservable } from '../../lib/Observable';
import { useRequiredContext } from '../../lib/useRequiredContext';
import { useServices } from '../../ports';

interface OverlayProps extends PropsWithChildren {
  onClose(): void;
}

type OverlayLayers = ReadonlyMap<string, OverlayProps>;

const OverlayContext = createContext<Observable<OverlayLayers> | null>(null);
const HasOpenOverlayContext = createContext(false);

/** Whether any enclosing host is showing an overlay. */
export function useHasOpenOverlay(): boolean {
  return useContext(HasOpenOverlayContext);
}

/**
 * Draws overlays above `children`. React Native's `Modal` is not used, because iOS cannot present
 * another modal or the camera while one is being dismissed.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const { appLifecycle } = useServices();
  const [layerStore] = useState(() => new Observable<OverlayLayers>(new Map()));
  const layers = [...useObservable(layerStore)];
  const hasLayers = layers.length > 0;
  const hasOuterOverlay = useHasOpenOverlay();

  // The newest listener gets the press, so subscribing on each render would put a sheet ahead of its dialog.
  useEffect(() => {
    if (hasLayers) {
      return appLifecycle.onBackPress(() => [...layerStore.getValue().values()].at(-1)?.onClose());
    }
  }, [appLifecycle, layerStore, hasLayers]);

  return (
    <OverlayContext value={layerStore}>
      <View className="flex-1 overflow-hidden">
        <View className="flex-1" aria-hidden={hasLayers} collapsable={false}>
          <HasOpenOverlayContext value={hasLayers || hasOuterOverlay}>{children}</HasOpenOverlayContext>
        </View>
        {layers.map(([id, layer], index) => (
          <View
            key={id}
            className="absolute inset-0"
            aria-hidden={index < layers.length - 1}
            onAccessibilityEscape={layer.onClose}
            collapsable={false}
          >
            {layer.children}
          </View>
        ))}
      </View>
    </OverlayContext>
  );
}

/** Renders `children` in the nearest host while mounted. They get the host's context, not the screen's. */
export function Overlay({ children, onClose }: OverlayProps): ReactNode {
  const layerStore = useRequiredContext(OverlayContext, 'OverlayContext');
  const id = useId();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      layerStore.setValue(new Map([...layerStore.getValue()].filter(([layerId]) => layerId !== id)));
  }, [layerStore, id]);

  useLayoutEffect(() => {
    layerStore.setValue(new Map(layerStore.getValue()).set(id, { children, onClose }));
  }, [layerStore, id, children, onClose]);

  return null;
}
