import { focusManager, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchNearestPostalCode } from '@api/endpoints/postalCodes';
import { updateMe } from '@api/endpoints/users';
import { useIsOffline } from '@api/useIsOffline';
import { setArea, useLocationStore } from '@app/store/locationStore';
import { usePlatform } from '@platform/PlatformContext';
import type { Coordinates, LocationService } from '@platform/types';
import { getDistanceMeters } from '@utils/distance';

/** The area is part of the Map's query keys, so position noise would discard its cache. */
const MIN_MOVE_METERS = 150;

async function followDevice(location: LocationService): Promise<void> {
  const { area } = useLocationStore.getState();
  if (area?.source !== 'device' || (await location.getPermissionStatus()) !== 'granted') {
    return;
  }
  const result = await location.getCurrentPosition();
  const isStillFollowing = useLocationStore.getState().area?.source === 'device';
  if (
    result.status === 'success' &&
    isStillFollowing &&
    getDistanceMeters(area, result.coordinates) >= MIN_MOVE_METERS
  ) {
    setArea({ ...result.coordinates, source: 'device', name: null });
  }
}

/** Moves a device-based area with the device on start, on foreground and on reconnection. */
function useFollowDevice(): void {
  const { location } = usePlatform();
  const isOffline = useIsOffline();

  useEffect(() => {
    // Offline, a new area would replace the cached Map with nothing.
    if (isOffline) {
      return undefined;
    }
    void followDevice(location);
    return focusManager.subscribe(isFocused => {
      if (isFocused) {
        void followDevice(location);
      }
    });
  }, [location, isOffline]);
}

function useAreaName(): void {
  const area = useLocationStore(state => state.area);
  const unnamedArea = area?.name === null ? area : null;
  const { data: postalCode } = useQuery({
    queryKey: ['postalCodes', 'nearest', unnamedArea?.lat, unnamedArea?.lng],
    queryFn: unnamedArea ? () => fetchNearestPostalCode(unnamedArea) : skipToken,
    meta: { persist: false },
  });

  useEffect(() => {
    if (unnamedArea && postalCode) {
      setArea({ ...unnamedArea, name: postalCode.areaName });
    }
  }, [unnamedArea, postalCode]);
}

/** Best effort: nothing on screen depends on the stored position. */
function useReportLastPosition(): void {
  const { mutate: reportPosition } = useMutation({
    mutationFn: ({ lat, lng }: Coordinates) => updateMe({ lastLat: lat, lastLng: lng }),
  });

  useEffect(
    () =>
      useLocationStore.subscribe(({ area }, { area: previousArea }) => {
        if (area && (area.lat !== previousArea?.lat || area.lng !== previousArea.lng)) {
          reportPosition(area);
        }
      }),
    [reportPosition],
  );
}

export function useAreaSync(): void {
  useFollowDevice();
  useAreaName();
  useReportLastPosition();
}
