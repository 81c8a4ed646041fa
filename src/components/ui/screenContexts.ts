import { createContext, type ReactNode } from 'react';

/** A banner that every `Screen` shows above its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** The distance from the bottom of the window to the top of the floating tab bar; 0 without one. */
export const TabBarInsetContext = createContext(0);

/** The padding of the enclosing non-scrolling `Screen`, which a list scrolls under. */
export const ScreenPaddingContext = createContext({ horizontal: 0, bottom: 0 });
