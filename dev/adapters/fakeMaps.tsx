import { useEffect } from 'react';
import type { Coordinates } from '../../src/adapters/location';
import type { Maps, MapViewProps } from '../../src/adapters/mapView';
import { createEmitter } from '../../src/adapters/subscription';
import { DrawnMap } from './DrawnMap';

/** Set `isAvailable` to false before rendering to simulate Android without a Maps key. */
export interface FakeMaps extends Maps {
  /** Simulates a tap at `center` on every map that has a movable pin. */
  movePin(center: Coordinates): void;
}

export function createFakeMaps(): FakeMaps {
  const pinMoves = createEmitter<Coordinates>();
  const maps = {
    isAvailable: true,
    MapView: FakeMapView,
    movePin: pinMoves.emit,
  };

  function FakeMapView(props: MapViewProps) {
    const { onPinMove } = props;
    useEffect(() => onPinMove && pinMoves.subscribe(onPinMove), [onPinMove]);
    return maps.isAvailable ? <DrawnMap {...props} /> : null;
  }

  return maps;
}
