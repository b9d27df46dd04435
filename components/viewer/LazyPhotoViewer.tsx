import { useQuery } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { BackHeader, QueryGate } from '@/components/core';
import { NoAnswer } from '@/lib/api';
import { orderPath } from '@/lib/navigation';
import type { PhotoViewer } from './PhotoViewer';

/** Loads PhotoViewer on demand, because its gesture libraries would add 45% to the web bundle. */
export function LazyPhotoViewer(props: ComponentProps<typeof PhotoViewer>): ReactElement {
  // A query can be retried, whereas React.lazy caches a failed import.
  const moduleQuery = useQuery({
    queryKey: ['photo-viewer'],
    queryFn: () =>
      import('./PhotoViewer').catch((cause: unknown) => {
        throw new NoAnswer('Check your connection, or reload the page', { cause });
      }),
    staleTime: 'static',
    meta: { fleeting: true },
  });
  return (
    <QueryGate
      query={moduleQuery}
      header={<BackHeader title="Photos" parent={orderPath(props.order.id)} />}
    >
      {(viewerModule) => <viewerModule.PhotoViewer {...props} />}
    </QueryGate>
  );
}
