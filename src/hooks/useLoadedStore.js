import {useCallback, useEffect, useState} from 'react';
import {loadStore} from '../redux/loadStore';

const LOADING = {store: null, error: null};

/** Returns `{store, error, retryLoad}`. `store` and `error` are both null while loading. */
export function useLoadedStore(platform) {
  const [result, setResult] = useState(LOADING);

  const startLoad = useCallback(() => {
    setResult(LOADING);
    loadStore(platform).then(
      store => setResult({store, error: null}),
      error => setResult({store: null, error}),
    );
  }, [platform]);

  useEffect(startLoad, [startLoad]);

  return {...result, retryLoad: startLoad};
}
