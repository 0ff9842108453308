import type { ReactNode } from 'react';
import { create } from 'zustand';

/** The sheets open on a phone, lowest first. */
export const useSheetLayers = create<ReadonlyMap<string, ReactNode>>(() => new Map());

export function showLayer(id: string, layer: ReactNode): void {
  useSheetLayers.setState((layers) => new Map(layers).set(id, layer), true);
}

export function removeLayer(id: string): void {
  useSheetLayers.setState(
    (layers) => new Map(Array.from(layers).filter(([key]) => key !== id)),
    true,
  );
}
