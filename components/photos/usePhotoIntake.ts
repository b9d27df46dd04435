import { useState } from 'react';
import type { PhotoSource } from '@/domain';
import { useTask } from '@/hooks/useTask';
import { useServices } from '@/lib/services';

/** Picks from the source that it is given, and returns what to say about pictures left out. */
type Pick = (source: PhotoSource) => Promise<string | null>;

export interface PhotoIntake {
  open: (wanted: PhotoSource, pick: Pick) => void;
  busy: boolean;
  cameraDenied: boolean;
  remark: string | null;
}

/** Opens the camera or the gallery. With the camera denied, the gallery takes over. */
export function usePhotoIntake(): PhotoIntake {
  const { camera } = useServices().device;
  const task = useTask();
  const [cameraDenied, setCameraDenied] = useState(false);
  const [remark, setRemark] = useState<string | null>(null);

  async function open(wanted: PhotoSource, pick: Pick): Promise<void> {
    const denied = wanted === 'camera' && !(await camera.isAllowed());
    if (wanted === 'camera') setCameraDenied(denied);
    setRemark(await pick(denied ? 'gallery' : wanted));
  }

  return {
    open: (wanted, pick) => task.run(() => open(wanted, pick)),
    busy: task.busy,
    cameraDenied,
    remark: task.failure ?? remark,
  };
}
