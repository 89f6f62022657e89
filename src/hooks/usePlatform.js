import {useContext} from 'react';
import {PlatformContext} from '../providers/PlatformProvider';

export function usePlatform() {
  return useContext(PlatformContext);
}
