import { useEffect } from "react";

/** Has the browser ask before the tab of a changed form is closed or reloaded. */
export function useUnloadWarning(changed: boolean): void {
  useEffect(() => {
    if (!changed) return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", warn);
    return () => window.removeEventListener("beforeunload", warn);
  }, [changed]);
}
