import { useEffect, useState } from 'react';
import { LIMITS, type PhotoSource } from '@/domain';
import { uploadPhoto } from '@/lib/api';
import { keepPhotos, NO_ROOM } from '@/lib/photos';
import { useWorkspace } from '@/lib/workspace';

interface FaultPhotos {
  names: string[];
  pick: (source: PhotoSource) => Promise<string | null>;
  drop: (name: string) => void;
  /** Uploads those that have not gone up yet, and returns the addresses of all. */
  upload: () => Promise<string[]>;
}

/** The photos of a fault form, which stay on the device for as long as the form is open. */
export function useFaultPhotos(): FaultPhotos {
  const { api, device } = useWorkspace();
  const [names, setNames] = useState<string[]>([]);
  const [urls] = useState(() => new Map<string, string | null>());
  useEffect(
    () => () => urls.forEach((_, name) => void device.store.removePhoto(name)),
    [device, urls],
  );

  function add(name: string): void {
    urls.set(name, null);
    setNames((kept) => [...kept, name]);
  }

  return {
    names,
    pick: async (source) => {
      const room = LIMITS.photosPerRecord - names.length;
      return room > 0
        ? keepPhotos(device, await device.camera.pick(source, room), room, add)
        : NO_ROOM;
    },
    drop: (name) => setNames(names.filter((other) => other !== name)),
    upload: () =>
      Promise.all(
        names.map(async (name) => {
          const url =
            urls.get(name) ?? (await uploadPhoto(api, await device.store.openPhoto(name)));
          urls.set(name, url);
          return url;
        }),
      ),
  };
}
