import type { ReactNode } from "react";

/**
 * Wraps what stands inside a UI Kitten input or button. UI Kitten overwrites a bare element's style, and
 * remounts a render function's result on every render, which would lose a tap that is under way.
 */
export const Accessory = ({ children }: { children: ReactNode }): ReactNode => children;
