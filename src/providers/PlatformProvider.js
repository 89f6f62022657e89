import {createContext} from 'react';

export const PlatformContext = createContext(null);

export function PlatformProvider({platform, children}) {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}
