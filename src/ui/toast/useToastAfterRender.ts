import { useEffect, useRef, useState } from 'react';

import { showToast, type ToastOptions } from './showToast';

/**
 * Returns a `showToast` that waits until the caller has rendered again or unmounted. When a timer or a promise
 * closes a sheet, that render can take more than a frame, and the toast would go to the sheet's own `ToastHost`.
 */
export function useToastAfterRender(): (options: ToastOptions) => void {
  const pendingToastRef = useRef<ToastOptions | null>(null);
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    return function showPendingToast() {
      if (pendingToastRef.current) showToast(pendingToastRef.current);
      pendingToastRef.current = null;
    };
  }, [requestCount]);

  return function showToastAfterRender(options) {
    pendingToastRef.current = options;
    setRequestCount((count) => count + 1);
  };
}
