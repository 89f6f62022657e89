import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {getErrorCode} from '../services/api/ApiError';

/**
 * Dispatches `createThunk()` whenever the screen gains focus or `createThunk` changes, so it must be memoized.
 * Returns `{data, errorCode, reloadData}`. `data` is null until the first response, and is kept during a reload.
 */
export function useRemoteData(createThunk) {
  const dispatch = useDispatch();
  const [result, setResult] = useState({data: null, errorCode: null});
  const latestRequest = useRef(null);

  const reloadData = useCallback(() => {
    setResult(({data}) => ({data, errorCode: null}));
    const request = dispatch(createThunk()).then(
      data => ({data, errorCode: null}),
      error => ({data: null, errorCode: getErrorCode(error)}),
    );
    latestRequest.current = request;
    request.then(nextResult => latestRequest.current === request && setResult(nextResult));
  }, [createThunk, dispatch]);

  useFocusEffect(reloadData);

  return {...result, reloadData};
}
